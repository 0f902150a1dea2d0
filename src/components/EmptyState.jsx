import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** Fills the free space with a message and the next action; `children` are further actions. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) {
  const { tw } = useTheme();

  return (
    <View
      style={tw`w-full max-w-sm grow items-center justify-center gap-2 self-center px-4 py-8`}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" style={tw`mt-2 text-center`}>
        {title}
      </Text>
      <Text color="muted" style={tw`text-center`}>
        {message}
      </Text>
      <View style={tw`mt-3 gap-3 self-stretch`}>
        {actionLabel ? (
          <Button label={actionLabel} icon={actionIcon} onPress={onAction} />
        ) : null}
        {children}
      </View>
    </View>
  );
}
