import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Card from '../../components/Card';
import FlagCountBar from '../../components/FlagCountBar';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';

export default function LatestReportCard({ report }) {
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate('ReportDetail', { reportId: report.id })
      }
      style={tw`gap-3`}
    >
      <ListRow
        icon={FileText}
        title={formatDate(report.labDate)}
        subtitle={report.labName}
        trailing={<Icon icon={ChevronRight} color="muted" />}
        style={tw`min-h-10 px-0 py-0`}
      />
      <FlagCountBar values={report.values} />
    </Card>
  );
}
