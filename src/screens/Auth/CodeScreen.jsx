import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '../../api/generated/endpoints';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useCountdown } from '../../hooks/useCountdown';
import CodeInput, { CODE_LENGTH } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

export default function CodeScreen({ route }) {
  const { email } = route.params;
  const { tw } = useTheme();
  const { t, i18n } = useTranslation('auth');
  const { signIn } = useSession();
  const showToast = useToast();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [error, setError] = useState(null);

  const verify = async enteredCode => {
    setError(null);
    setIsVerifying(true);
    try {
      const codeVerification = {
        email,
        code: enteredCode,
        language: i18n.language,
      };
      await signIn(await verifyCode({ codeVerification }).unwrap());
    } catch (signInError) {
      setError(signInError);
      setIsVerifying(false);
    }
  };

  const resend = async () => {
    const result = await requestCode({
      codeRequest: { email, language: i18n.language },
    });
    setError(result.error);
    if (!result.error) {
      inputRef.current?.clear();
      setCode('');
      restart();
      showToast(t('code.resent'));
    }
  };

  return (
    <Screen
      footer={
        <Button
          label={t('code.signIn')}
          isLoading={isVerifying}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verify(code)}
        />
      }
    >
      <IconTile icon={Mail} size={56} />
      <Text role="heading" variant="title">
        {t('code.title')}
      </Text>
      <Text color="muted" style={tw`-mt-1 mb-2`}>
        {t('code.message', { email })}
      </Text>
      <CodeInput
        ref={inputRef}
        label={t('code.label')}
        hasError={error?.code === 'invalid_code'}
        onTextChange={setCode}
        onFilled={verify}
      />
      <ErrorNotice error={error} />
      <Button
        variant="link"
        label={
          remainingSeconds > 0
            ? t('code.resendIn', { seconds: remainingSeconds })
            : t('code.resend')
        }
        isDisabled={remainingSeconds > 0}
        isLoading={isResending}
        onPress={resend}
        style={tw`self-center`}
      />
    </Screen>
  );
}
