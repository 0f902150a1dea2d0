import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SHADOWS } from '../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** Selects one of `options` (`{ value, label }`). `label` names the group. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  style,
}) {
  const { tw } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[tw`flex-row rounded-xl bg-neutralTint p-[3px]`, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={3}
            onPress={() => onChange(option.value)}
            style={[
              tw`min-h-9.5 flex-1 justify-center rounded-[10px] px-2 py-1`,
              isSelected && tw.style('bg-card', { boxShadow: SHADOWS.raised }),
            ]}
          >
            <Text
              variant="link"
              color={isSelected ? 'foreground' : 'muted'}
              style={tw`text-center`}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
