import { useTranslation } from 'react-i18next';
import { useDeleteReportMutation } from '../../api/generated/endpoints';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useToast } from '../../context/ToastContext';

/** Confirms and deletes the report `reportId`; hidden while that is null. */
export default function DeleteReportSheet({ reportId, onClose, onDeleted }) {
  const { t } = useTranslation('reports');
  const showToast = useToast();
  const [deleteReport, { error, isLoading, reset }] = useDeleteReportMutation();

  const confirm = async () => {
    const result = await deleteReport({ reportId });
    if (!result.error) {
      onClose();
      showToast(t('delete.done'));
      onDeleted?.();
    }
  };

  return (
    <ConfirmSheet
      isVisible={reportId !== null}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.action')}
      isLoading={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
      onHidden={reset}
    />
  );
}
