import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[
        tw.style(
          'flex-row items-center gap-3 pt-1',
          isLargeText && 'flex-wrap',
        ),
        style,
      ]}
    >
      <Text
        role="heading"
        variant="section"
        style={isLargeText ? tw`shrink grow` : tw`flex-1`}
      >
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
