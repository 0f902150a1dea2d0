import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDeletePasskeyMutation } from '../../api/generated/endpoints';
import CardList from '../../components/CardList';
import CommandSheet from '../../components/CommandSheet';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { selectPasskeys } from '../../store/account';
import CreatePasskeyButton from './CreatePasskeyButton';
import PasskeyRow from './PasskeyRow';

export default function PasskeysScreen() {
  const { t } = useTranslation('passkeys');
  const services = useServices();
  const passkeys = useSelector(selectPasskeys);
  const deletion = useDeletePasskeyMutation();
  const [selectedId, setSelectedId] = useState(null);

  return (
    <Screen
      title={t('title')}
      footer={
        services.passkeys.isSupported() ? (
          <CreatePasskeyButton />
        ) : (
          <Notice tone="neutral" message={t('unsupported')} />
        )
      }
    >
      {passkeys.length === 0 ? (
        <EmptyState icon={KeyRound} title={t('none')} message={t('about')} />
      ) : (
        <>
          <Text color="muted">{t('about')}</Text>
          <CardList>
            {passkeys.map(passkey => (
              <PasskeyRow
                key={passkey.id}
                passkey={passkey}
                onRemove={() => setSelectedId(passkey.id)}
              />
            ))}
          </CardList>
        </>
      )}
      <CommandSheet
        isVisible={selectedId !== null}
        textKey="passkeys:remove"
        mutation={deletion}
        args={{ passkeyId: selectedId }}
        onClose={() => setSelectedId(null)}
      />
    </Screen>
  );
}
