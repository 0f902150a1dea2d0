import { useTranslation } from 'react-i18next';
import ResultNotices from '../../components/ResultNotices';
import Text from '../../components/Text';
import MismatchNotice from './MismatchNotice';

/** What a review opens with: urgent results first, then what needs a check. */
export default function ReviewHeader({ report }) {
  const { t } = useTranslation('review');
  const uncertainCount = report.values.filter(
    value => value.reviewReason,
  ).length;
  const unreadCount = report.unreadLines.length;

  const sentences = [
    uncertainCount > 0 &&
      t('intro.uncertain', { uncertainCount, count: report.values.length }),
    unreadCount > 0 && t('intro.unread', { count: unreadCount }),
    t(uncertainCount + unreadCount > 0 ? 'intro.compare' : 'intro.details'),
  ];

  return (
    <>
      <ResultNotices
        entries={report.values.map(result => ({ result, report }))}
      />
      <MismatchNotice report={report} />
      <Text color="muted">{sentences.filter(Boolean).join(' ')}</Text>
    </>
  );
}
