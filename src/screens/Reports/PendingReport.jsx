import Clock from 'lucide-react-native/icons/clock';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';

export default function PendingReport({ report }) {
  const { t } = useTranslation('reports');
  const { status, readPageCount } = report;

  if (status === 'queued') {
    return (
      <EmptyState
        icon={Clock}
        tone="neutral"
        title={t('pending.queued')}
        message={t('pending.message')}
      />
    );
  }
  const pageCount = Math.max(report.pageCount, 1);
  const title = t('pending.reading', {
    page: Math.min(readPageCount + 1, pageCount),
    pageCount,
  });
  return (
    <EmptyState icon={ScanText} title={title} message={t('pending.message')}>
      <ProgressBar
        label={title}
        progress={(readPageCount + 1) / (pageCount + 1)}
      />
    </EmptyState>
  );
}
