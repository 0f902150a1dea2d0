import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';

/** Offers to replace a report that needs review with a clearer copy. */
export default function RetakeButton({ reportId }) {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return (
    <Button
      variant="link"
      icon={ScanLine}
      label={t('addAnother')}
      onPress={() =>
        navigation.popTo('AddReport', { replacedReportId: reportId })
      }
      style={tw`self-center`}
    />
  );
}
