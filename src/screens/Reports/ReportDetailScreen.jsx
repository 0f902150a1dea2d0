import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import FailedReport from './FailedReport';
import MissingReportScreen from './MissingReportScreen';
import PendingReport from './PendingReport';
import ReportActions from './ReportActions';
import ReportResults from './ReportResults';
import ShareReportButton from './ShareReportButton';
import { useReport } from './useReport';

const CONTENT_BY_STATUS = {
  queued: PendingReport,
  analysing: PendingReport,
  needs_review: ReportResults,
  ready: ReportResults,
  failed: FailedReport,
};

export default function ReportDetailScreen({ route }) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormat();
  const report = useReport(route.params.reportId);

  if (!report) {
    return <MissingReportScreen />;
  }
  const Content = CONTENT_BY_STATUS[report.status];
  const isReady = report.status === 'ready';
  return (
    <Screen
      showsProfile
      title={
        report.labDate
          ? formatDate(report.labDate)
          : (report.fileName ?? t('untitled'))
      }
      headerActionCount={isReady ? 2 : 1}
      headerRight={
        <>
          {isReady && <ShareReportButton reportId={report.id} />}
          <ReportActions report={report} />
        </>
      }
      isScrollable={Content !== ReportResults}
    >
      <Content report={report} />
    </Screen>
  );
}
