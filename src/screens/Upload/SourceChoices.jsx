import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import GradientCard from '../../components/GradientCard';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

function SourceTile({ icon, title, hint, ...cardProps }) {
  const { tw } = useTheme();

  return (
    <Card style={tw`grow gap-0.5`} {...cardProps}>
      <IconTile icon={icon} />
      <Text variant="bodyStrong" style={tw`mt-2`}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Card>
  );
}

export default function SourceChoices({
  isDisabled,
  onScan,
  onPickPhotos,
  onPickPdfs,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');

  return (
    <View style={tw`gap-3`}>
      <GradientCard
        isDisabled={isDisabled}
        onPress={onScan}
        style={tw`flex-row items-center gap-3.5 p-5`}
      >
        <View
          style={tw`h-13 w-13 items-center justify-center rounded-xl bg-onGradientTint`}
        >
          <Icon icon={ScanLine} color="onGradient" size={26} />
        </View>
        <View style={tw`flex-1`}>
          <Text variant="heading" color="onGradient">
            {t('sources.scan')}
          </Text>
          <Text color="onGradientMuted">{t('sources.scanHint')}</Text>
        </View>
      </GradientCard>
      <Columns>
        <SourceTile
          icon={Images}
          title={t('sources.photos')}
          hint={t('sources.photosHint')}
          isDisabled={isDisabled}
          onPress={onPickPhotos}
        />
        <SourceTile
          icon={FileText}
          title={t('sources.pdfs')}
          hint={t('sources.pdfsHint')}
          isDisabled={isDisabled}
          onPress={onPickPdfs}
        />
      </Columns>
    </View>
  );
}
