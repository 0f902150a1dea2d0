import { useTranslation } from 'react-i18next';
import { limits } from '../../api/generated/limits';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import FormDateField from '../../components/form/FormDateField';
import FormTextField from '../../components/form/FormTextField';
import { useTheme } from '../../context/ThemeContext';

const DATE_REASONS = [
  'missing_date',
  'ambiguous_date',
  'impossible_date',
  'several_dates',
];

export const findDateReason = report =>
  report?.reviewReasons.find(reason => DATE_REASONS.includes(reason));

/** The report's date and lab. `dateReason` says why the date needs a check. */
export default function DetailsCard({ dateReason }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');

  return (
    <Card style={tw.style('gap-3', dateReason && 'border-discuss')}>
      {dateReason && (
        <Badge tone="discuss" label={t('date.check')} style={tw`self-start`} />
      )}
      <FormDateField
        name="labDate"
        label={t('date.label')}
        hint={dateReason && t(`date.${dateReason}`)}
      />
      <FormTextField
        name="labName"
        label={t('fields.labName')}
        maxLength={limits.ResultsInput.labName.maxLength}
      />
    </Card>
  );
}
