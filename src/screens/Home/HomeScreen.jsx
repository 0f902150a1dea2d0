import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CardSectionList from '../../components/CardSectionList';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useToday';
import { selectOpenReminders } from '../../store/reminders/selectors';
import { selectHasSynced } from '../../store/sync/slice';
import { selectHistoryReports } from '../../store/trends/selectors';
import PermissionNotice from '../Reminders/PermissionNotice';
import ReminderRow from '../Reminders/ReminderRow';
import UnsentUploadsNotice from '../Upload/UnsentUploadsNotice';
import FirstReportCard from './FirstReportCard';
import HistoryOverview from './HistoryOverview';

export default function HomeScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const today = useToday();
  const hasSynced = useSelector(selectHasSynced);
  const [latestReport] = useSelector(selectHistoryReports);
  const reminders = useSelector(selectOpenReminders);

  const overview = latestReport ? (
    <HistoryOverview latestReport={latestReport} />
  ) : (
    <FirstReportCard />
  );

  return (
    <TabScreen title={t('tabs.home')} isScrollable={false}>
      <CardSectionList
        sections={[
          {
            key: 'reminders',
            title: t('reminders:section'),
            data: hasSynced ? reminders : [],
          },
        ]}
        renderRow={reminder => (
          <ReminderRow reminder={reminder} isDue={reminder.dueDate <= today} />
        )}
        header={
          <View style={tw`gap-3`}>
            <UnsentUploadsNotice />
            {hasSynced && overview}
          </View>
        }
        emptyState={<SyncGate />}
        footer={
          reminders.some(reminder => reminder.dueDate > today) && (
            <PermissionNotice style={tw`mt-3`} />
          )
        }
      />
    </TabScreen>
  );
}
