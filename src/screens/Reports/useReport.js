import { useSelector } from 'react-redux';
import { useActivateProfile } from '../../hooks/useActivateProfile';
import { selectReport } from '../../store/reports/selectors';

/** Returns a stored report and activates its profile, so that the header names the right person. */
export function useReport(reportId) {
  const report = useSelector(state => selectReport(state, reportId));
  useActivateProfile(report?.profileId);
  return report;
}
