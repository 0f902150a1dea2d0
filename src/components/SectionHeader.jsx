import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Button from './Button';
import Text from './Text';

export default function SectionHeader({
  title,
  caption,
  actionLabel,
  onAction,
  style,
}) {
  const { tw } = useTheme();

  return (
    <View style={[tw`flex-row items-center gap-3 pt-1`, style]}>
      <Text role="heading" variant="section" style={tw`flex-1`}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
      {actionLabel ? (
        <Button
          variant="link"
          label={actionLabel}
          onPress={onAction}
          style={tw`-my-3 justify-end`}
        />
      ) : null}
    </View>
  );
}
