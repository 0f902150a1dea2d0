import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import TabScreen from '../../components/TabScreen';
import ReportsByDate from './ReportsByDate';

export default function ReportListScreen({ navigation }) {
  const { t } = useTranslation();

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
      <ReportsByDate />
    </TabScreen>
  );
}
