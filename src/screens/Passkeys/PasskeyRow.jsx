import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';

export default function PasskeyRow({ passkey, onRemove }) {
  const { tw } = useTheme();
  const { t } = useTranslation('passkeys');
  const { formatDate } = useFormat();
  const name = passkey.providerName ?? t('unnamed');

  return (
    <ListRow
      icon={KeyRound}
      title={name}
      subtitle={t('createdOn', { date: formatDate(passkey.createdAt) })}
      trailing={
        <IconButton
          icon={Trash}
          size={20}
          color="muted"
          label={`${t('remove.action')}: ${name}`}
          onPress={onRemove}
          style={tw`-mr-2.5`}
        />
      }
    >
      {passkey.lastUsedAt && (
        <Text variant="caption" color="muted">
          {t('lastUsedOn', { date: formatDate(passkey.lastUsedAt) })}
        </Text>
      )}
    </ListRow>
  );
}
