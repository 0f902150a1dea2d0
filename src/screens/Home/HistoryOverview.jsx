import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import ResultNotices from '../../components/ResultNotices';
import SectionHeader from '../../components/SectionHeader';
import TrendRow from '../../components/TrendRow';
import {
  selectOverallSummary,
  selectWatchedHistories,
} from '../../store/trends/selectors';
import PasskeyOfferCard from '../Passkeys/PasskeyOfferCard';
import LatestReportCard from './LatestReportCard';
import OpenReportsCard from './OpenReportsCard';
import SummaryCard from './SummaryCard';

/** Home's content once the profile has a confirmed report. */
export default function HistoryOverview({ latestReport }) {
  const { t } = useTranslation('trends');
  const navigation = useNavigation();
  const summary = useSelector(selectOverallSummary);
  const watchedHistories = useSelector(selectWatchedHistories);

  return (
    <>
      <ResultNotices
        entries={watchedHistories.map(([latestEntry]) => latestEntry)}
      />
      {summary && <SummaryCard summary={summary} />}
      <OpenReportsCard />
      <PasskeyOfferCard />
      {watchedHistories.length > 0 && (
        <>
          <SectionHeader
            title={t('summary.watch')}
            actionLabel={t('summary.allValues')}
            onAction={() =>
              navigation.navigate('ReportsTab', {
                screen: 'Reports',
                params: { view: 'values' },
              })
            }
          />
          <CardList>
            {watchedHistories.map(history => (
              <TrendRow key={history[0].result.analyteCode} history={history} />
            ))}
          </CardList>
        </>
      )}
      <SectionHeader title={t('home:latestReport')} />
      <LatestReportCard report={latestReport} />
    </>
  );
}
