import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import {
  isPendingReport,
  selectReports,
  selectReportsToReview,
} from '../../store/reports/selectors';

/** Points to the reports that are still being read or that wait for a check. */
export default function OpenReportsCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const reportsToReview = useSelector(selectReportsToReview);
  const pendingCount =
    useSelector(selectReports).filter(isPendingReport).length;

  if (reportsToReview.length === 0 && pendingCount === 0) {
    return null;
  }
  return (
    <CardList>
      {reportsToReview.length > 0 && (
        <ListRow
          icon={PenLine}
          tone="discuss"
          title={t('open.review', { count: reportsToReview.length })}
          subtitle={t('open.reviewHint')}
          onPress={() =>
            navigation.navigate('Review', { reportId: reportsToReview[0].id })
          }
        />
      )}
      {pendingCount > 0 && (
        <ListRow
          icon={ScanText}
          title={t('open.pending', { count: pendingCount })}
          subtitle={t('open.pendingHint')}
          onPress={() =>
            navigation.navigate('ReportsTab', {
              screen: 'Reports',
              params: { view: 'dates' },
            })
          }
        />
      )}
    </CardList>
  );
}
