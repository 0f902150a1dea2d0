import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { TRACKERS } from '../Trackers/trackers';

const LINKS_BY_KIND = {
  report: ({ reportId }) => ({
    icon: FileText,
    titleKey: 'assistant:cards.report',
    route: ['ReportDetail', { reportId }],
  }),
  tracker: ({ trackerKind: kind }) => ({
    icon: TRACKERS[kind].icon,
    titleKey: `trackers:${kind}.title`,
    route: ['Tracker', { kind }],
  }),
  illness: ({ episodeId }) => ({
    icon: Thermometer,
    titleKey: 'illness:title',
    route: ['Episode', { episodeId }],
  }),
  cycle: () => ({
    icon: CalendarHeart,
    titleKey: 'cycle:title',
    route: ['Cycle'],
  }),
  diary: () => ({
    icon: NotebookPen,
    titleKey: 'common:tabs.diary',
    route: ['DiaryTab'],
  }),
  visit: () => ({
    icon: Stethoscope,
    titleKey: 'assistant:visit.title',
    route: ['Visit'],
  }),
  add_report: () => ({
    icon: Plus,
    titleKey: 'common:addReport',
    route: ['AddReport'],
  }),
};

/** Opens the screen that an answer came from, or its next step. A newer server's kind of card is left out. */
export default function LinkCard({ card }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = LINKS_BY_KIND[card.kind]?.(card);

  if (!link) {
    return null;
  }
  return (
    <ListRow
      leading={<IconTile icon={link.icon} size={32} />}
      title={t(link.titleKey)}
      onPress={() => navigation.navigate(...link.route)}
      style={tw`rounded-xl bg-background px-3 py-2`}
    />
  );
}
