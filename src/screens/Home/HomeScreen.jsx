import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SectionHeader from '../../components/SectionHeader';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import { selectReadyReports } from '../../store/reports/selectors';
import UnsentUploadsNotice from '../Upload/UnsentUploadsNotice';
import FirstReportCard from './FirstReportCard';
import LatestReportCard from './LatestReportCard';
import OpenReportsCard from './OpenReportsCard';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const [latestReport] = useSelector(selectReadyReports);

  return (
    <TabScreen title={t('common:tabs.home')}>
      <UnsentUploadsNotice />
      <SyncGate>
        {latestReport ? (
          <>
            <OpenReportsCard />
            <SectionHeader
              title={t('latestReport')}
              actionLabel={t('common:addReport')}
              onAction={() => navigation.navigate('AddReport')}
            />
            <LatestReportCard report={latestReport} />
          </>
        ) : (
          <FirstReportCard>
            <OpenReportsCard />
          </FirstReportCard>
        )}
      </SyncGate>
    </TabScreen>
  );
}
