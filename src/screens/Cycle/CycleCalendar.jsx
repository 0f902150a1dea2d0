import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import MonthCalendar from '../../components/MonthCalendar';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectCycleAnalysis, selectCycleDays } from '../../store/diary/cycle';
import { getDayMark } from '../../utils/cycleStatus';

const APPEARANCES = {
  period: { circle: 'bg-cycle', color: 'card' },
  spotting: { circle: 'bg-cycleTint', color: 'cycle' },
  predicted: { circle: 'border border-dashed border-cycle', color: 'cycle' },
  fertile: { circle: 'bg-primaryTint', color: 'primary' },
};

const LEGEND_SWATCHES = {
  period: 'bg-cycle',
  predicted: 'border border-dashed border-cycle',
  fertile: 'border border-primary bg-primaryTint',
};

export default function CycleCalendar({ today, selectedDate, onSelectDate }) {
  const { tw } = useTheme();
  const { t } = useTranslation('cycle');
  const days = useSelector(selectCycleDays);
  const analysis = useSelector(selectCycleAnalysis);
  const lastPredictedDate =
    analysis.predictions[analysis.predictions.length - 1]?.period.endDate;

  const getAppearance = date => {
    const day = days[date];
    const mark = getDayMark(date, day?.flow, analysis, today);
    const hasDot = Boolean(day && (day.symptoms.length > 0 || day.note));
    const descriptions = [
      mark && t(`marks.${mark}`),
      hasDot && t('marks.notes'),
    ];
    return {
      ...APPEARANCES[mark],
      hasDot,
      description: descriptions.filter(Boolean).join(', '),
    };
  };

  return (
    <Card style={tw`gap-2 px-3 pt-1.5`}>
      <MonthCalendar
        today={today}
        lastDate={lastPredictedDate > today ? lastPredictedDate : today}
        selectedDate={selectedDate}
        getAppearance={getAppearance}
        onPressDay={onSelectDate}
      />
      <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1 px-1`}>
        {Object.entries(LEGEND_SWATCHES).map(([mark, swatch]) => (
          <View key={mark} style={tw`flex-row items-center gap-1.5`}>
            <View style={tw`h-3 w-3 rounded-full ${swatch}`} />
            <Text variant="caption" color="muted">
              {t(`marks.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="axis" color="muted" style={tw`px-1`}>
        {t('estimate')}
      </Text>
    </Card>
  );
}
