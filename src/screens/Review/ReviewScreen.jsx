import MissingReportScreen from '../Reports/MissingReportScreen';
import { useReport } from '../Reports/useReport';
import ResultsEditor from './ResultsEditor';

/** Without `params.reportId`, the results are entered by hand into a new report. */
export default function ReviewScreen({ route }) {
  const reportId = route.params?.reportId;
  const report = useReport(reportId);

  if (reportId && !report) {
    return <MissingReportScreen />;
  }
  // Another profile can select other printed ranges, so a move starts the form again.
  return (
    <ResultsEditor key={`${reportId}/${report?.profileId}`} report={report} />
  );
}
