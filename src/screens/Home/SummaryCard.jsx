import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import GradientCard from '../../components/GradientCard';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useToday';

const MIN_MONTH_COUNT = 2;
const MONTHS_PER_YEAR = 12;

function describeAge(labDate, today, t) {
  const dates = [parseISO(today), parseISO(labDate)];
  const monthCount = differenceInMonths(...dates);
  if (monthCount >= MONTHS_PER_YEAR) {
    return t('summary.ageYears', {
      count: Math.floor(monthCount / MONTHS_PER_YEAR),
    });
  }
  if (monthCount >= MIN_MONTH_COUNT) {
    return t('summary.ageMonths', { count: monthCount });
  }
  const dayCount = differenceInCalendarDays(...dates);
  return dayCount > 0
    ? t('summary.ageDays', { count: dayCount })
    : t('summary.ageToday');
}

export default function SummaryCard({ summary }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const navigation = useNavigation();
  const today = useToday();

  return (
    <GradientCard style={tw`gap-1`}>
      <Text variant="captionStrong" color="onGradientMuted">
        {t('summary.title', { count: summary.basedOnReportIds.length })}
      </Text>
      <Text role="heading" variant="heading" color="onGradient">
        {summary.headline}
      </Text>
      <Text color="onGradient">{summary.text}</Text>
      <Text variant="caption" color="onGradientMuted">
        {describeAge(summary.latestLabDate, today, t)}
      </Text>
      <View style={tw`mt-2.5 flex-row flex-wrap gap-2.5`}>
        <Button
          variant="onGradient"
          icon={Plus}
          label={t('common:addReport')}
          onPress={() => navigation.navigate('AddReport')}
        />
        <Button
          variant="onGradientSecondary"
          icon={Stethoscope}
          label={t('summary.prepareVisit')}
          onPress={() => navigation.navigate('Visit')}
        />
      </View>
    </GradientCard>
  );
}
