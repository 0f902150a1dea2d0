import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import MissingReportScreen from '../Reports/MissingReportScreen';
import { useReport } from '../Reports/useReport';
import OriginalViewer from './OriginalViewer';

export default function OriginalScreen({ route }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const report = useReport(route.params.reportId);

  if (!report) {
    return <MissingReportScreen />;
  }
  return (
    <Screen showsProfile title={t('original.title')} isScrollable={false}>
      <OriginalViewer report={report} style={tw`flex-1`} />
    </Screen>
  );
}
