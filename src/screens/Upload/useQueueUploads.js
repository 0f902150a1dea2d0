import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { queueUploads } from '../../store/uploads/thunks';

/** Returns a function that queues a batch and tells the user about reports that could not be copied. */
export function useQueueUploads() {
  const { t } = useTranslation('upload');
  const dispatch = useDispatch();
  const showToast = useToast();

  return async batch => {
    const failureCount = await dispatch(queueUploads(batch));
    if (failureCount > 0) {
      showToast(t('importFailed', { count: failureCount }));
    }
  };
}
