import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import ConfirmSheet from './ConfirmSheet';

/**
 * Confirms a destructive command, sends it and reports the result. `mutation` is what a generated
 * mutation hook returns. `textKey` holds the texts `title`, `message`, `action` and `done`.
 */
export default function CommandSheet({
  textKey,
  textValues,
  mutation: [sendCommand, { error, isLoading, reset }],
  args,
  onClose,
  onDone,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getText = name => t(`${textKey}.${name}`, textValues);

  const confirm = async () => {
    const result = await sendCommand(args);
    if (!result.error) {
      onClose();
      showToast(getText('done'));
      onDone?.();
    }
  };

  return (
    <ConfirmSheet
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('action')}
      isLoading={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
      onHidden={reset}
      {...sheetProps}
    />
  );
}
