import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import GradientCard from '../../components/GradientCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectReports } from '../../store/reports/selectors';
import PasskeyOfferCard from '../Passkeys/PasskeyOfferCard';
import OpenReportsCard from './OpenReportsCard';

const STEP_ICONS = {
  add: ScanLine,
  read: MessageSquareText,
  follow: ChartLine,
};

/** Home's content while the profile has no ready report. */
export default function FirstReportCard() {
  const { tw } = useTheme();
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const hasOpenReports = useSelector(state =>
    selectReports(state).some(report => report.status !== 'failed'),
  );

  return (
    <>
      <OpenReportsCard />
      <GradientCard style={tw`gap-1.5`}>
        <Text role="heading" variant="heading" color="onGradient">
          {t(hasOpenReports ? 'empty.nextTitle' : 'empty.title')}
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
      <PasskeyOfferCard />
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
