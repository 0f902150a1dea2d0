import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { toCalendarDate } from '../../utils/dates';

export const getMessageDay = message =>
  toCalendarDate(new Date(message.createdAt));

/** Dates a run of messages, since "the latest result" in an old answer may be out of date. */
export default function DayLabel({ day }) {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const { formatDate } = useFormat();
  const today = useToday();

  return (
    <Text variant="label" color="muted" style={tw`text-center`}>
      {day === today ? t('today') : formatDate(day)}
    </Text>
  );
}
