import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import UnsentUploadsNotice from '../Upload/UnsentUploadsNotice';
import { selectHistoryReports } from '../../store/trends/selectors';
import PasskeyOfferCard from '../Passkeys/PasskeyOfferCard';
import ReminderList from '../Reminders/ReminderList';
import FirstReportCard from './FirstReportCard';
import HistoryOverview from './HistoryOverview';
import OpenReportsCard from './OpenReportsCard';

export default function HomeScreen() {
  const { t } = useTranslation();
  const [latestReport] = useSelector(selectHistoryReports);

  return (
    <TabScreen title={t('tabs.home')}>
      <UnsentUploadsNotice />
      <PasskeyOfferCard />
      <SyncGate>
        {latestReport ? (
          <HistoryOverview latestReport={latestReport} />
        ) : (
          <FirstReportCard>
            <OpenReportsCard />
          </FirstReportCard>
        )}
        <ReminderList />
      </SyncGate>
    </TabScreen>
  );
}
