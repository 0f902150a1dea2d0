import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useToast } from '../context/ToastContext';
import { useCopyText } from '../hooks/useCopyText';
import { selectActiveProfile } from '../store/account';
import { presentSystemModal } from '../store/device';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import LanguageChips from './LanguageChips';
import Sheet from './Sheet';
import Text from './Text';

const PREVIEW_LINE_COUNT = 6;

/**
 * Shares or copies a text that the server writes in a chosen language. `endpoint` is a query
 * that takes `args` and `language` and returns `{ text }`; `children` are further options.
 */
export default function ShareSheet({
  isVisible,
  title,
  endpoint,
  args,
  onClose,
  children,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const { share } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const copyText = useCopyText();
  const profile = useSelector(selectActiveProfile);
  const [chosenLanguage, setChosenLanguage] = useState(null);
  const language = chosenLanguage ?? profile.language;
  const pendingAction = useRef(null);
  const { currentData, error, isFetching, refetch } = endpoint.useQuery(
    { ...args, language },
    { skip: !isVisible, refetchOnMountOrArgChange: true },
  );
  // A cached text may predate an edit.
  const text = isFetching || error ? undefined : currentData?.text;

  const closeWith = action => {
    pendingAction.current = action;
    onClose();
  };

  const runPendingAction = () => {
    pendingAction.current?.();
    pendingAction.current = null;
  };

  const shareText = () =>
    dispatch(presentSystemModal(() => share.shareText(text))).catch(() =>
      showToast(t('share.failed')),
    );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={runPendingAction}
    >
      {children}
      <LanguageChips value={language} onChange={setChosenLanguage} />
      {error && !isFetching ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <View
          style={tw`min-h-33 rounded-control border border-line bg-background p-3`}
        >
          <Text
            variant="caption"
            color="muted"
            numberOfLines={PREVIEW_LINE_COUNT}
          >
            {text?.replace(/\n+/g, '\n') ?? t('share.preparing')}
          </Text>
        </View>
      )}
      <Button
        icon={Share}
        label={t('share.action')}
        isDisabled={!text}
        onPress={() => closeWith(shareText)}
      />
      <Button
        variant="secondary"
        icon={Copy}
        label={t('share.copyText')}
        isDisabled={!text}
        onPress={() => closeWith(() => copyText(text))}
      />
    </Sheet>
  );
}
