import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useTheme } from '../../context/ThemeContext';

/** A photo large enough to read its date and page number. */
export default function PagePreviewSheet({
  file,
  reportNumber,
  isVisible,
  onClose,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');

  return (
    <Sheet
      isVisible={isVisible}
      title={t('group.report', { reportNumber })}
      onClose={onClose}
    >
      {file && (
        <Image
          aria-hidden
          source={{ uri: file.uri }}
          resizeMode="contain"
          style={tw`aspect-3/4 w-full rounded-lg bg-neutralTint`}
        />
      )}
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
    </Sheet>
  );
}
