import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import TabScreen from '../../components/TabScreen';
import { useTheme } from '../../context/ThemeContext';
import ValueList from '../Trends/ValueList';
import ReportsByDate from './ReportsByDate';

const VIEWS = ['dates', 'values'];

export default function ReportListScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const view = route.params?.view ?? 'dates';

  return (
    <TabScreen
      title={t('tabs.reports')}
      isScrollable={false}
      headerRight={
        <IconButton
          isFilled
          icon={Plus}
          label={t('addReport')}
          onPress={() => navigation.navigate('AddReport')}
        />
      }
    >
      <SegmentedControl
        label={t('trends:list.view')}
        options={VIEWS.map(value => ({
          value,
          label: t(`trends:list.${value}`),
        }))}
        value={view}
        onChange={value => navigation.setParams({ view: value })}
        style={tw`mx-4 mb-1`}
      />
      {view === 'dates' ? <ReportsByDate /> : <ValueList />}
    </TabScreen>
  );
}
