import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import TabScreen from '../../components/TabScreen';
import { selectPasskeys } from '../../store/account';
import AppearanceSection from './AppearanceSection';
import DataSection from './DataSection';
import PlanCard from './PlanCard';
import ProfilesSection from './ProfilesSection';
import SignOutEverywhereRow from './SignOutEverywhereRow';
import SignOutRow from './SignOutRow';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const passkeyCount = useSelector(selectPasskeys).length;

  return (
    <TabScreen title={t('common:tabs.more')}>
      <PlanCard />
      <ProfilesSection />
      <AppearanceSection />
      <SectionHeader title={t('about')} />
      <CardList>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy:title')}
          subtitle={t('privacy:subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          title={t('disclaimer.title')}
          subtitle={t('disclaimer.subtitle')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </CardList>
      <SectionHeader title={t('account')} />
      <CardList>
        <ListRow
          icon={KeyRound}
          title={t('passkeys:title')}
          subtitle={
            passkeyCount > 0
              ? t('passkeys:count', { count: passkeyCount })
              : t('passkeys:offer.title')
          }
          onPress={() => navigation.navigate('Passkeys')}
        />
        <SignOutRow />
        <SignOutEverywhereRow />
      </CardList>
      <DataSection />
    </TabScreen>
  );
}
