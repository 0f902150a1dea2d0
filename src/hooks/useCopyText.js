import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** Returns `copyText(text)`, which also confirms with a toast. */
export function useCopyText() {
  const { t } = useTranslation('trends');
  const { clipboard } = useServices();
  const showToast = useToast();

  return async text => {
    await clipboard.copyText(text);
    showToast(t('share.copied'));
  };
}
