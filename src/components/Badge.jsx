import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import InlineIcon from './InlineIcon';
import Text from './Text';

export default function Badge({ label, icon, tone = 'neutral', style }) {
  const { tw } = useTheme();

  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-xl bg-${tone}Tint px-2.5 py-1`,
        style,
      ]}
    >
      {icon && <InlineIcon icon={icon} color={tone} size={13} />}
      <Text variant="label" color={tone} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
