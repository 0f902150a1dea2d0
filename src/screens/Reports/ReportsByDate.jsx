import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardSectionList from '../../components/CardSectionList';
import EmptyState from '../../components/EmptyState';
import SyncGate from '../../components/SyncGate';
import { selectReports } from '../../store/reports/selectors';
import { groupBy } from '../../utils/groupBy';
import UnsentUploadsNotice from '../Upload/UnsentUploadsNotice';
import DeleteReportSheet from './DeleteReportSheet';
import ReportRow from './ReportRow';

const getYear = report => report.labDate?.slice(0, 4);

export default function ReportsByDate() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const reports = useSelector(selectReports);
  const [reportIdToDelete, setReportIdToDelete] = useState(null);

  const sections = groupBy(reports, getYear).map(([year, data]) => ({
    key: year ?? 'undated',
    title: year ?? t('undated'),
    data,
  }));

  return (
    <>
      <CardSectionList
        sections={sections}
        header={<UnsentUploadsNotice />}
        renderRow={report => (
          <ReportRow report={report} onDelete={setReportIdToDelete} />
        )}
        emptyState={
          <SyncGate>
            <EmptyState
              icon={FileText}
              title={t('empty.title')}
              message={t('empty.message')}
              actionIcon={Plus}
              actionLabel={t('common:addReport')}
              onAction={() => navigation.navigate('AddReport')}
            />
          </SyncGate>
        }
      />
      <DeleteReportSheet
        reportId={reportIdToDelete}
        onClose={() => setReportIdToDelete(null)}
      />
    </>
  );
}
