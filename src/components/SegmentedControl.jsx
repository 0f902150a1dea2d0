import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SHADOWS } from '../theme/tokens';
import CompactTouchable from './CompactTouchable';
import Text from './Text';

/** Selects one of `options` (`{ value, label }`). `label` names the group. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  style,
}) {
  const { tw } = useTheme();
  const hasSelection = options.some(option => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[tw`flex-row gap-1 rounded-xl bg-segmentTrack p-1`, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <CompactTouchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`flex-1`}
            surfaceStyle={[
              tw`grow justify-center rounded-[9px] px-2 py-1`,
              !hasSelection && tw`border border-line`,
              isSelected &&
                tw.style('bg-segmentThumb', { boxShadow: SHADOWS.raised }),
            ]}
          >
            <Text
              variant="link"
              color={isSelected ? 'foreground' : 'muted'}
              style={tw`text-center`}
            >
              {option.label}
            </Text>
          </CompactTouchable>
        );
      })}
    </View>
  );
}
