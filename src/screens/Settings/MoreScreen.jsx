import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import TabScreen from '../../components/TabScreen';
import AppearanceSection from './AppearanceSection';
import SignOutRow from './SignOutRow';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation('settings');

  return (
    <TabScreen title={t('common:tabs.more')}>
      <AppearanceSection />
      <SectionHeader title={t('about')} />
      <CardList>
        <ListRow
          icon={Info}
          title={t('disclaimer.title')}
          subtitle={t('disclaimer.subtitle')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </CardList>
      <SectionHeader title={t('account')} />
      <CardList>
        <SignOutRow />
      </CardList>
    </TabScreen>
  );
}
