import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

/** Asks before an action. `error` is the API error of the last attempt. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet description={message} onClose={onClose} {...sheetProps}>
      {children}
      <ErrorNotice error={error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
