import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { limits } from '../../api/generated/limits';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { FONTS } from '../../theme/tokens';
import { useSendMessage } from './useSendMessage';

const MAX_LENGTH = limits.MessageInput.text.maxLength;

/** Stays usable past the free limit, because the server still answers an emergency. */
export default function Composer() {
  const { tw, colors, isDark } = useTheme();
  const { t } = useTranslation('assistant');
  const isLargeText = useIsLargeText();
  const { send, isSending, canSend } = useSendMessage();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MAX_LENGTH;
  const isReady = canSend && text !== '' && !isTooLong;

  const submit = () => {
    if (isReady) {
      send({ text });
      setDraft('');
    }
  };

  return (
    <>
      {isTooLong && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={tw`text-center`}
        >
          {t('tooLong', { max: MAX_LENGTH })}
        </Text>
      )}
      <View
        style={tw`flex-row items-end gap-1 rounded-[26px] border border-line bg-card py-[3px] pl-4 pr-1`}
      >
        <TextInput
          aria-label={t('input')}
          placeholder={t(isLargeText ? 'shortPlaceholder' : 'placeholder')}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submit}
          multiline
          rows={draft === '' ? 1 : undefined}
          enterKeyHint="send"
          submitBehavior="submit"
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          style={tw.style(
            'max-h-32 min-h-11 min-w-0 flex-1 self-center px-0 py-3 text-[16px] text-foreground',
            {
              fontFamily: FONTS.regular,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
          )}
        />
        {isSending ? (
          <ActivityIndicator
            aria-label={t('waiting')}
            color={colors.primary}
            style={tw`h-11 w-11`}
          />
        ) : (
          <IconButton
            isFilled
            icon={ArrowUp}
            label={t('send')}
            isDisabled={!isReady}
            onPress={submit}
          />
        )}
      </View>
    </>
  );
}
