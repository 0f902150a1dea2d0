import { useIsFocused } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Gradient from '../../components/Gradient';
import LanguageSheet from '../../components/LanguageSheet';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { LANGUAGE_NAMES } from '../../locales/languages';
import EmailForm from './EmailForm';
import PasskeyButton from './PasskeyButton';
import WelcomeHero from './WelcomeHero';

export default function WelcomeScreen() {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { hasExpired } = useSession();
  const scrollRef = useRef(null);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  // Brings the button above the keyboard along with the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-card`}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={tw.style('flex-1 bg-brand', { paddingTop: insets.top })}>
        <Gradient />
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow`}
        >
          <WelcomeHero />
          <View
            style={tw.style('rounded-t-[32px] bg-card px-6 pt-7', {
              paddingBottom: insets.bottom + 8,
            })}
          >
            <View style={tw`w-full max-w-lg gap-3 self-center`}>
              {hasExpired && <Notice message={t('errors:session_expired')} />}
              <EmailForm />
              <PasskeyButton />
              <Text
                variant="caption"
                color="muted"
                style={tw`mt-1.5 px-3 text-center`}
              >
                {t('disclaimer')}
              </Text>
              <Button
                variant="link"
                icon={Globe}
                label={LANGUAGE_NAMES[i18n.language]}
                accessibilityHint={t('language')}
                onPress={() => setIsChoosingLanguage(true)}
                style={tw`-mt-3 self-center`}
              />
            </View>
          </View>
        </ScrollView>
      </View>
      <LanguageSheet
        isVisible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </KeyboardAvoidingView>
  );
}
