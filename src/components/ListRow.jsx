import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a CardList. `leading` replaces the icon tile, `trailing` replaces the chevron
 * of a pressable row, and `children` go below the subtitle. Large text takes the place of `leading`.
 */
export default function ListRow({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  title,
  titleColor,
  subtitle,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="muted" />,
  style,
  children,
  ...containerProps
}) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[tw`min-h-12 flex-row items-center gap-3 px-4 py-3`, style]}
      {...containerProps}
    >
      {!isLargeText && leading}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Container>
  );
}
