import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import ProfileSwitcher from './ProfileSwitcher';
import ScreenFrame from './ScreenFrame';
import Text from './Text';

/** The root screen of a tab: large title, profile switcher and pull to refresh. */
export default function TabScreen({ title, headerRight, ...frameProps }) {
  const { tw } = useTheme();

  const header = (
    <View style={tw`min-h-16 flex-row items-center gap-2 px-4 pb-2`}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={tw`shrink-0 grow`}
      >
        {title}
      </Text>
      {headerRight}
      <ProfileSwitcher />
    </View>
  );

  return <ScreenFrame header={header} isRefreshable {...frameProps} />;
}
