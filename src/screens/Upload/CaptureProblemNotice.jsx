import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { MAX_BATCH_FILE_COUNT } from '../../store/uploads/limits';

const PERMISSION_PROBLEMS = ['cameraDenied', 'libraryDenied'];

/** `problem` is a key of the `problems` texts, or null. */
export default function CaptureProblemNotice({ problem }) {
  const { t } = useTranslation('upload');
  const { permissions } = useServices();

  if (!problem) {
    return null;
  }
  return (
    <Notice
      role="alert"
      tone="outside"
      icon={CircleAlert}
      message={t(`problems.${problem}`, { maxCount: MAX_BATCH_FILE_COUNT })}
      actionLabel={PERMISSION_PROBLEMS.includes(problem) && t('openSettings')}
      onAction={() => permissions.openSettings()}
    />
  );
}
