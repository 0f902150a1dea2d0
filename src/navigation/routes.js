import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import AssistantScreen from '../screens/Assistant/AssistantScreen';
import CodeScreen from '../screens/Auth/CodeScreen';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';
import CycleHistoryScreen from '../screens/Cycle/CycleHistoryScreen';
import CycleScreen from '../screens/Cycle/CycleScreen';
import LogPeriodScreen from '../screens/Cycle/LogPeriodScreen';
import ReproductiveStateScreen from '../screens/Cycle/ReproductiveStateScreen';
import DiaryScreen from '../screens/Diary/DiaryScreen';
import HabitFormScreen from '../screens/Habits/HabitFormScreen';
import HabitScreen from '../screens/Habits/HabitScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import EpisodeFormScreen from '../screens/Illness/EpisodeFormScreen';
import EpisodeScreen from '../screens/Illness/EpisodeScreen';
import IllnessEntryScreen from '../screens/Illness/IllnessEntryScreen';
import IllnessScreen from '../screens/Illness/IllnessScreen';
import OriginalScreen from '../screens/Original/OriginalScreen';
import PasskeysScreen from '../screens/Passkeys/PasskeysScreen';
import AddProfileScreen from '../screens/Profiles/AddProfileScreen';
import EditProfileScreen from '../screens/Profiles/EditProfileScreen';
import ProfileSetupScreen from '../screens/Profiles/ProfileSetupScreen';
import ReportDetailScreen from '../screens/Reports/ReportDetailScreen';
import ReportListScreen from '../screens/Reports/ReportListScreen';
import ReviewScreen from '../screens/Review/ReviewScreen';
import DisclaimerScreen from '../screens/Settings/DisclaimerScreen';
import ExportScreen from '../screens/Settings/ExportScreen';
import MoreScreen from '../screens/Settings/MoreScreen';
import PrivacyScreen from '../screens/Settings/PrivacyScreen';
import TrackerEntryScreen from '../screens/Trackers/TrackerEntryScreen';
import TrackerScreen from '../screens/Trackers/TrackerScreen';
import ValueDetailScreen from '../screens/Trends/ValueDetailScreen';
import VisitScreen from '../screens/Visit/VisitScreen';
import AddReportScreen from '../screens/Upload/AddReportScreen';
import CameraScreen from '../screens/Upload/CameraScreen';
import GroupPagesScreen from '../screens/Upload/GroupPagesScreen';

export const SIGN_IN_SCREENS = {
  Welcome: WelcomeScreen,
  Code: CodeScreen,
};

export const SETUP_SCREENS = {
  ProfileSetup: ProfileSetupScreen,
};

/** A tab's route is `<name>Tab`, and its stack's first route is `<name>`. */
export const TABS = [
  { name: 'Home', screen: HomeScreen, icon: House, labelKey: 'tabs.home' },
  {
    name: 'Reports',
    screen: ReportListScreen,
    icon: FileText,
    labelKey: 'tabs.reports',
  },
  {
    name: 'Assistant',
    screen: AssistantScreen,
    icon: MessageCircle,
    labelKey: 'tabs.assistant',
  },
  {
    name: 'Diary',
    screen: DiaryScreen,
    icon: NotebookPen,
    labelKey: 'tabs.diary',
  },
  { name: 'More', screen: MoreScreen, icon: Ellipsis, labelKey: 'tabs.more' },
];

/** Screens above the tabs, by route name; any screen can navigate to them. */
export const DETAIL_SCREENS = {
  AddProfile: AddProfileScreen,
  AddReport: AddReportScreen,
  Camera: CameraScreen,
  GroupPages: GroupPagesScreen,
  Disclaimer: DisclaimerScreen,
  EditProfile: EditProfileScreen,
  Export: ExportScreen,
  Original: OriginalScreen,
  Passkeys: PasskeysScreen,
  Privacy: PrivacyScreen,
  ReportDetail: ReportDetailScreen,
  Review: ReviewScreen,
  ValueDetail: ValueDetailScreen,
  Visit: VisitScreen,
  Cycle: CycleScreen,
  CycleHistory: CycleHistoryScreen,
  LogPeriod: LogPeriodScreen,
  ReproductiveState: ReproductiveStateScreen,
  Illness: IllnessScreen,
  Episode: EpisodeScreen,
  EpisodeForm: EpisodeFormScreen,
  IllnessEntry: IllnessEntryScreen,
  Tracker: TrackerScreen,
  TrackerEntry: TrackerEntryScreen,
  Habit: HabitScreen,
  HabitForm: HabitFormScreen,
};
