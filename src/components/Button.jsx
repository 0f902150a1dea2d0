import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import CompactTouchable from './CompactTouchable';
import InlineIcon from './InlineIcon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', color: 'onPrimary' },
  secondary: { fill: 'primaryTint', color: 'primary' },
  danger: { fill: 'danger', color: 'onDanger' },
  link: { fill: 'transparent', color: 'primary', size: 'inline' },
  onGradient: { fill: 'onGradient', color: 'brand', size: 'pill' },
  onGradientSecondary: {
    fill: 'onGradientTint',
    color: 'onGradient',
    size: 'pill',
  },
};

const SIZES = {
  large: {
    box: 'min-h-13 gap-2 rounded-control px-4 py-2',
    text: 'button',
    icon: 20,
  },
  pill: {
    box: 'gap-1.5 rounded-3xl px-3.5 py-1.5',
    text: 'link',
    icon: 16,
  },
  inline: { box: 'min-h-11 min-w-11 gap-1.5', text: 'link', icon: 16 },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  size = VARIANTS[variant].size ?? 'large',
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { tw, colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, color } = VARIANTS[variant];
  const metrics = SIZES[size];
  const hasRoomForIcon = !isLargeText || size !== 'large';
  const surfaceStyle = tw`flex-row items-center justify-center bg-${fill} ${metrics.box}`;
  const touchableProps = {
    'aria-label': label,
    'aria-busy': isLoading,
    isDisabled: isDisabled || isLoading,
    ...pressableProps,
  };

  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && hasRoomForIcon && (
        <InlineIcon icon={icon} color={color} size={metrics.icon} />
      )}
      <Text variant={metrics.text} color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </>
  );

  return size === 'pill' ? (
    <CompactTouchable
      style={style}
      surfaceStyle={surfaceStyle}
      {...touchableProps}
    >
      {content}
    </CompactTouchable>
  ) : (
    <Touchable style={[surfaceStyle, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}
