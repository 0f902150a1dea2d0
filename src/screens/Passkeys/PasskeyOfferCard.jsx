import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import {
  passkeyOfferDismissed,
  selectIsPasskeyOffered,
} from '../../store/passkeys';
import CreatePasskeyButton from './CreatePasskeyButton';

export default function PasskeyOfferCard() {
  const { tw } = useTheme();
  const { t } = useTranslation('passkeys');
  const { passkeys } = useServices();
  const dispatch = useDispatch();
  const isOffered = useSelector(selectIsPasskeyOffered);

  if (!isOffered || !passkeys.isSupported()) {
    return null;
  }
  return (
    <Card style={tw`gap-3`}>
      <ListRow
        icon={KeyRound}
        title={t('offer.title')}
        subtitle={t('offer.message')}
        trailing={
          <IconButton
            icon={X}
            size={20}
            color="muted"
            label={t('offer.dismiss')}
            onPress={() => dispatch(passkeyOfferDismissed())}
            style={tw`-mx-2.5 -mt-2.5 self-start`}
          />
        }
        style={tw`px-0 py-0`}
      />
      <CreatePasskeyButton variant="secondary" />
    </Card>
  );
}
