import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { selectHasStorageError, selectIsOnline } from '../store/device';
import InlineIcon from './InlineIcon';
import Text from './Text';

/** A quiet line below the header while the device is offline or cannot store data. */
export default function StatusBanner() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const hasStorageError = useSelector(selectHasStorageError);

  if (isOnline && !hasStorageError) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      style={tw`mx-4 mb-2 flex-row items-center justify-center gap-2 rounded-xl bg-neutralTint px-3 py-1.5`}
    >
      <InlineIcon
        icon={hasStorageError ? CircleAlert : WifiOff}
        color="neutral"
        size={14}
      />
      <Text variant="caption" color="neutral" style={tw`shrink`}>
        {t(hasStorageError ? 'banner.storageError' : 'banner.offline')}
      </Text>
    </View>
  );
}
