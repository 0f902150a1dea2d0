import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { selectActiveProfile, selectProfiles } from '../store/account';
import IconButton from './IconButton';
import ScreenFrame from './ScreenFrame';
import Text from './Text';

const HEADER_ACTION_WIDTH = 44;
const HEADER_MAX_FONT_SCALE = 1.4;

/**
 * A screen above the tabs: back button, centred title, scrolling content and a fixed
 * `footer`. `showsProfile` names the active profile when the account has several.
 * Pass `isScrollable={false}` when the content is a ScreenList.
 */
export default function Screen({
  title,
  headerRight,
  headerActionCount = 1,
  showsProfile = false,
  ...frameProps
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const profile = useSelector(selectActiveProfile);
  const hasSeveralProfiles = useSelector(selectProfiles).length > 1;

  const header = (
    <View style={tw`min-h-13 flex-row items-center px-1.5`}>
      <View style={tw`min-w-11 flex-1 shrink-0`}>
        {navigation.canGoBack() && (
          <IconButton
            icon={ChevronLeft}
            size={26}
            label={t('back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={tw`shrink items-center`}>
        {title ? (
          <Text
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            style={tw`text-center`}
          >
            {title}
          </Text>
        ) : null}
        {showsProfile && hasSeveralProfiles && (
          <Text
            variant="axis"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {profile.label}
          </Text>
        )}
      </View>
      <View
        style={tw.style('flex-1 shrink-0 flex-row items-center justify-end', {
          minWidth: HEADER_ACTION_WIDTH * headerActionCount,
        })}
      >
        {headerRight}
      </View>
    </View>
  );

  return (
    <ScreenFrame header={header} bottomInset={insets.bottom} {...frameProps} />
  );
}
