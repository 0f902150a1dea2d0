import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardSectionList from '../../components/CardSectionList';
import Screen from '../../components/Screen';
import { selectCycleAnalysis } from '../../store/diary/cycle';
import { groupBy } from '../../utils/groupBy';
import CycleHistoryRow from './CycleHistoryRow';

export default function CycleHistoryScreen() {
  const { t } = useTranslation('cycle');
  const { cycles } = useSelector(selectCycleAnalysis);
  const years = groupBy([...cycles].reverse(), cycle =>
    cycle.period.startDate.slice(0, 4),
  );

  return (
    <Screen showsProfile title={t('history.title')} isScrollable={false}>
      <CardSectionList
        sections={years.map(([year, data]) => ({
          key: year,
          title: year,
          data,
        }))}
        renderRow={cycle => <CycleHistoryRow cycle={cycle} />}
      />
    </Screen>
  );
}
