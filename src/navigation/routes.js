import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import AssistantScreen from '../screens/Assistant/AssistantScreen';
import CodeScreen from '../screens/Auth/CodeScreen';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';
import DiaryScreen from '../screens/Diary/DiaryScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import OriginalScreen from '../screens/Original/OriginalScreen';
import AddProfileScreen from '../screens/Profiles/AddProfileScreen';
import ProfileSetupScreen from '../screens/Profiles/ProfileSetupScreen';
import ReportDetailScreen from '../screens/Reports/ReportDetailScreen';
import ReportListScreen from '../screens/Reports/ReportListScreen';
import ReviewScreen from '../screens/Review/ReviewScreen';
import DisclaimerScreen from '../screens/Settings/DisclaimerScreen';
import MoreScreen from '../screens/Settings/MoreScreen';
import AddReportScreen from '../screens/Upload/AddReportScreen';
import CameraScreen from '../screens/Upload/CameraScreen';
import GroupPagesScreen from '../screens/Upload/GroupPagesScreen';
import ValueDetailScreen from '../screens/Trends/ValueDetailScreen';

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
  Original: OriginalScreen,
  ReportDetail: ReportDetailScreen,
  Review: ReviewScreen,
  ValueDetail: ValueDetailScreen,
};
