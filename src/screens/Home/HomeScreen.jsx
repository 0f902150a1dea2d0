import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import UnsentUploadsNotice from '../Upload/UnsentUploadsNotice';
import { selectHistoryReports } from '../../store/trends/selectors';
import ReminderList from '../Reminders/ReminderList';
import FirstReportCard from './FirstReportCard';
import HistoryOverview from './HistoryOverview';

export default function HomeScreen() {
  const { t } = useTranslation();
  const [latestReport] = useSelector(selectHistoryReports);

  return (
    <TabScreen title={t('tabs.home')}>
      <UnsentUploadsNotice />
      <SyncGate>
        {latestReport ? (
          <HistoryOverview latestReport={latestReport} />
        ) : (
          <FirstReportCard />
        )}
        <ReminderList />
      </SyncGate>
    </TabScreen>
  );
}
