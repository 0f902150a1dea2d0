import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

const MIN_MONTH_COUNT = 1;
const MAX_MONTH_COUNT = 24;
const COMMON_MONTH_COUNTS = [MIN_MONTH_COUNT, 3, 6, 12, MAX_MONTH_COUNT];
const COMMON_OPTIONS = COMMON_MONTH_COUNTS.map(value => ({
  value,
  label: String(value),
}));

export default function IntervalPicker({ monthCount, caption, onChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation('reminders');

  return (
    <View style={tw`gap-3 rounded-2xl border border-line p-3`}>
      <View style={tw`flex-row items-center gap-2`}>
        <IconButton
          isFilled
          icon={Minus}
          label={t('earlier')}
          isDisabled={monthCount === MIN_MONTH_COUNT}
          onPress={() => onChange(monthCount - 1)}
        />
        <View accessible aria-live="polite" style={tw`flex-1`}>
          <Text variant="heading" style={tw`text-center`}>
            {t('inMonths', { count: monthCount })}
          </Text>
          <Text variant="caption" color="muted" style={tw`text-center`}>
            {caption}
          </Text>
        </View>
        <IconButton
          isFilled
          icon={Plus}
          label={t('later')}
          isDisabled={monthCount === MAX_MONTH_COUNT}
          onPress={() => onChange(monthCount + 1)}
        />
      </View>
      <SegmentedControl
        label={t('months')}
        options={COMMON_OPTIONS}
        value={monthCount}
        onChange={onChange}
      />
    </View>
  );
}
