import { useTranslation } from 'react-i18next';
import { FLAG_APPEARANCE } from '../theme/flags';
import Badge from './Badge';

export default function FlagChip({ flag }) {
  const { t } = useTranslation();
  const { tone, icon } = FLAG_APPEARANCE[flag];
  return <Badge label={t(`flags.${flag}`)} tone={tone} icon={icon} />;
}
