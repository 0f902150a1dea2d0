import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import {
  FREE_REPORT_LIMIT,
  selectIsLifetime,
  selectRemainingReportCount,
} from '../../store/account';
import { paywallOpened } from '../../store/billing/slice';

export default function RemainingReportsNotice() {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const dispatch = useDispatch();
  const isLifetime = useSelector(selectIsLifetime);
  const remainingCount = useSelector(selectRemainingReportCount);

  if (isLifetime) {
    return null;
  }
  return remainingCount > 0 ? (
    <Text variant="caption" color="muted" style={tw`text-center`}>
      {t('remainingReports', { remainingCount, limit: FREE_REPORT_LIMIT })}
    </Text>
  ) : (
    <Notice
      icon={Lock}
      message={t('reasons.reports', { count: FREE_REPORT_LIMIT })}
      actionLabel={t('unlock')}
      onAction={() => dispatch(paywallOpened('reports'))}
    />
  );
}
