import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAllDataMutation } from '../../api/generated/endpoints';
import CardList from '../../components/CardList';
import CommandSheet from '../../components/CommandSheet';
import DangerRow from '../../components/DangerRow';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import DeleteAccountSheet from './DeleteAccountSheet';

export default function DataSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dataDeletion = useDeleteAllDataMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeader title={t('data')} />
      <CardList>
        <ListRow
          icon={Download}
          title={t('privacy:export.title')}
          subtitle={t('privacy:export.subtitle')}
          onPress={() => navigation.navigate('Export')}
        />
        <DangerRow
          icon={Eraser}
          title={t('deleteData.label')}
          subtitle={t('deleteData.subtitle')}
          onPress={() => setOpenSheet('data')}
        />
        <DangerRow
          icon={UserRoundX}
          title={t('deleteAccount.label')}
          subtitle={t('deleteAccount.subtitle')}
          onPress={() => setOpenSheet('account')}
        />
      </CardList>
      <CommandSheet
        isVisible={openSheet === 'data'}
        textKey="settings:deleteData"
        mutation={dataDeletion}
        onClose={closeSheet}
      />
      <DeleteAccountSheet
        isVisible={openSheet === 'account'}
        onClose={closeSheet}
      />
    </>
  );
}
