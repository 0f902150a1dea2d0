import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import GradientCard from '../../components/GradientCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

const STEP_ICONS = {
  add: ScanLine,
  read: MessageSquareText,
  follow: ChartLine,
};

/** Home's content while the profile has no ready report; `children` go below the card. */
export default function FirstReportCard({ children }) {
  const { tw } = useTheme();
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <>
      <GradientCard style={tw`gap-1.5`}>
        <Text role="heading" variant="heading" color="onGradient">
          {t('empty.title')}
        </Text>
        <Text color="onGradient">{t('empty.message')}</Text>
        <Button
          variant="onGradient"
          icon={Plus}
          label={t('common:addReport')}
          onPress={() => navigation.navigate('AddReport')}
          style={tw`mt-2 self-start`}
        />
      </GradientCard>
      {children}
      <SectionHeader title={t('steps.title')} />
      <CardList>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`steps.${step}.title`)}
            subtitle={t(`steps.${step}.text`)}
          />
        ))}
      </CardList>
    </>
  );
}
