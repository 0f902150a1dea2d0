import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import {
  getFirstWeekday,
  getMonth,
  listWeeks,
  shiftMonth,
} from '../utils/calendar';
import Pager from './Pager';
import Text from './Text';
import Touchable from './Touchable';
import WeekdayLabels from './WeekdayLabels';

const MAX_FONT_SCALE = 1.3;

const capitalize = text => text[0].toUpperCase() + text.slice(1);

/**
 * @typedef {object} DayAppearance
 * @property {string} [circle] Classes of the circle behind the number.
 * @property {string} [color] The number's colour token.
 * @property {boolean} [hasDot]
 * @property {string} [description] What a screen reader says after the date.
 */

function CalendarDay({ date, today, appearance, isSelected, onPress }) {
  const { tw } = useTheme();
  const { t } = useTranslation('diary');
  const { formatDate } = useFormat();
  const isToday = date === today;
  const isFuture = date > today;
  const {
    circle,
    color = isFuture ? 'muted' : 'foreground',
    hasDot,
    description,
  } = appearance;

  return (
    <Touchable
      aria-label={[formatDate(date), isToday && t('today'), description]
        .filter(Boolean)
        .join(', ')}
      accessibilityState={{ selected: isSelected }}
      testID="calendar-day"
      disabled={isFuture}
      onPress={onPress}
      style={tw`h-11 flex-1 items-center justify-center`}
    >
      <View
        style={tw.style(
          'aspect-square w-11/12 max-w-10 items-center justify-center rounded-full',
          circle,
          isSelected && 'border-2 border-solid border-foreground',
        )}
      >
        <Text
          variant={circle || isToday ? 'bodyStrong' : 'body'}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={isToday && !isSelected && tw`underline`}
        >
          {Number(date.slice(-2))}
        </Text>
        {hasDot && (
          <View
            style={tw`absolute bottom-1 h-1 w-1 rounded-full bg-${color}`}
          />
        )}
      </View>
    </Touchable>
  );
}

/**
 * A month whose days up to today can be pressed. The week starts as in the phone's region.
 *
 * @param {object} props
 * @param {(date: string) => DayAppearance} props.getAppearance
 * @param {string} [props.lastDate] The calendar pages no further; today by default.
 */
export default function MonthCalendar({
  today,
  lastDate = today,
  selectedDate,
  getAppearance,
  onPressDay,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation('diary');
  const { formatDate } = useFormat();
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));
  const weeks = useMemo(() => listWeeks(month, getFirstWeekday()), [month]);

  const renderDay = date =>
    getMonth(date) === month ? (
      <CalendarDay
        key={date}
        date={date}
        today={today}
        appearance={getAppearance(date)}
        isSelected={date === selectedDate}
        onPress={() => onPressDay(date)}
      />
    ) : (
      <View key={date} style={tw`flex-1`} />
    );

  return (
    <View>
      <Pager
        title={capitalize(formatDate(month, 'monthYear'))}
        previousLabel={t('calendar.previous')}
        nextLabel={t('calendar.next')}
        onPrevious={() => setMonth(shiftMonth(month, -1))}
        onNext={
          month < getMonth(lastDate)
            ? () => setMonth(shiftMonth(month, 1))
            : undefined
        }
      />
      <WeekdayLabels dates={weeks[0]} />
      {weeks.map(week => (
        <View key={week[0]} style={tw`flex-row`}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
