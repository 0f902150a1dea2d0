import ChartLine from 'lucide-react-native/icons/chart-line';
import Droplet from 'lucide-react-native/icons/droplet';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import FadeIn from '../../components/FadeIn';
import Icon from '../../components/Icon';
import ResultRow from '../../components/ResultRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS } from '../../theme/tokens';

// On a shorter screen, or with larger text, it would push the sign-in button out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

const ILLUSTRATION_RESULT = {
  value: '42',
  unit: 'ng/mL',
  refLow: '30',
  refHigh: '100',
  flag: 'in_range',
};

const BENEFITS = [
  { icon: ScanLine, key: 'welcome.anyLab' },
  { icon: ChartLine, key: 'welcome.charts' },
];

export default function WelcomeHero() {
  const { tw } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { t } = useTranslation('auth');

  return (
    <View
      style={tw`w-full max-w-xl grow justify-center gap-5.5 self-center px-7 pb-8 pt-6`}
    >
      <View style={tw`flex-row items-center gap-2.5`}>
        <View
          style={tw`h-10 w-10 items-center justify-center rounded-xl bg-onGradientTint`}
        >
          <Icon icon={Droplet} color="onGradient" size={22} />
        </View>
        <Text variant="heading" color="onGradient">
          Plainlab
        </Text>
      </View>
      <Text
        role="heading"
        variant="display"
        color="onGradient"
        maxFontSizeMultiplier={1.2}
      >
        {t('welcome.headline')}
      </Text>
      {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <FadeIn
          index={1}
          style={tw.style('-mx-3 rounded-2xl bg-card py-0.5', {
            boxShadow: SHADOWS.floating,
          })}
        >
          <ResultRow
            result={{
              ...ILLUSTRATION_RESULT,
              displayName: t('welcome.exampleName'),
              explanation: t('welcome.exampleExplanation'),
            }}
          />
        </FadeIn>
      )}
      <FadeIn index={2} style={tw`gap-2`}>
        {BENEFITS.map(({ icon, key }) => (
          <View key={key} style={tw`flex-row items-center gap-2.5`}>
            <Icon icon={icon} color="onGradient" size={18} />
            <Text color="onGradient" style={tw`flex-1`}>
              {t(key)}
            </Text>
          </View>
        ))}
      </FadeIn>
    </View>
  );
}
