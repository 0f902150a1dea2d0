import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { useToday } from '../hooks/useToday';
import { countDaysBetween } from '../utils/dates';
import { groupBy } from '../utils/groupBy';
import Notice from './Notice';

const RECENT_REPORT_DAYS = 14;

function getWording({ result, report }, today) {
  const isOld =
    report.labDate !== null &&
    countDaysBetween(report.labDate, today) > RECENT_REPORT_DAYS;
  const kind = isOld ? 'old' : result.notice;
  return `${kind}.${result.reviewReason ? 'uncertain' : 'certain'}`;
}

function getMessageKey(wording, resultCount) {
  const namesSeveralNumbers = resultCount > 1 && wording.endsWith('.uncertain');
  return `notices.${wording}${namesSeveralNumbers ? 'Several' : ''}`;
}

/**
 * The notices to see a doctor for `entries` (`{ result, report }`), the most urgent first.
 * They are worded here because the wording depends on today's date.
 */
export default function ResultNotices({ entries }) {
  const { t } = useTranslation('trends');
  const today = useToday();
  const urgentEntries = entries
    .filter(({ result }) => result.notice && result.isPrimary)
    .sort((left, right) => left.result.rank - right.result.rank);

  return groupBy(urgentEntries, entry => getWording(entry, today)).map(
    ([wording, group]) => (
      <Notice
        key={wording}
        accessible
        role="alert"
        tone="outside"
        icon={Stethoscope}
        title={group.map(({ result }) => result.displayName).join(' · ')}
        message={t(getMessageKey(wording, group.length))}
      />
    ),
  );
}
