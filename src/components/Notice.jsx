import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import InlineIcon from './InlineIcon';
import Text from './Text';
import Touchable from './Touchable';

/** An inline message on a tinted ground, with an optional action. */
export default function Notice({
  icon = Info,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  style,
  ...viewProps
}) {
  const { tw } = useTheme();

  return (
    <View
      style={[tw`flex-row gap-2.5 rounded-control bg-${tone}Tint p-3.5`, style]}
      {...viewProps}
    >
      <View style={tw`pt-px`}>
        <InlineIcon icon={icon} color={tone} />
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
        {actionLabel ? (
          <Touchable
            onPress={onAction}
            style={tw`-mb-2.5 min-h-11 justify-center self-start`}
          >
            <Text variant="link" color={tone} style={tw`underline`}>
              {actionLabel}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}
