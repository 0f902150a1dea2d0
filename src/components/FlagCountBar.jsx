import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { OUTSIDE_FLAGS } from '../theme/flags';
import Text from './Text';

const SEGMENT_FLAGS = {
  inRange: ['in_range'],
  discuss: ['discuss'],
  outside: OUTSIDE_FLAGS,
  unknown: ['unknown'],
};

// The flag of a value that awaits a check may rest on a misread number.
const getCountedFlag = value => (value.reviewReason ? 'unknown' : value.flag);

/** The share of each flag among `values`, as a bar and in words. */
export default function FlagCountBar({ values }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const segments = Object.entries(SEGMENT_FLAGS)
    .map(([name, flags]) => ({
      name,
      count: values.filter(value => flags.includes(getCountedFlag(value)))
        .length,
    }))
    .filter(segment => segment.count > 0);

  return (
    <View style={tw`gap-2`}>
      <View style={tw`h-2 flex-row gap-[3px]`}>
        {segments.map(({ name, count }) => (
          <View
            key={name}
            style={tw.style(`min-w-2 rounded-full bg-${name}Fill`, {
              flex: count,
            })}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {segments
          .map(({ name, count }) => t(`flagCounts.${name}`, { count }))
          .join(' · ')}
      </Text>
    </View>
  );
}
