import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, View } from 'react-native';
import { getErrorText } from '../../api/errors';
import {
  describeUnreadLineCrop,
  describeValueCrop,
} from '../../api/reportFiles';
import Button from '../../components/Button';
import Field from '../../components/form/Field';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useDownload } from '../../hooks/useDownload';
import { useImageAspectRatio } from '../../hooks/useImageAspectRatio';

const TYPICAL_ASPECT_RATIO = 10;
const MAX_FITTED_HEIGHT = 120;
const ENLARGED_SCALE = 2;

function CropImage({ uri }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const aspectRatio = useImageAspectRatio(uri, TYPICAL_ASPECT_RATIO);
  const [availableWidth, setAvailableWidth] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const width =
    Math.min(availableWidth, MAX_FITTED_HEIGHT * aspectRatio) *
    (isEnlarged ? ENLARGED_SCALE : 1);

  return (
    <View
      style={tw`overflow-hidden rounded-xl border border-line bg-paper px-1.5`}
    >
      <ScrollView
        horizontal
        scrollEnabled={isEnlarged}
        onLayout={({ nativeEvent }) =>
          setAvailableWidth(nativeEvent.layout.width)
        }
      >
        <Touchable
          aria-label={t(isEnlarged ? 'crop.shrink' : 'crop.enlarge')}
          onPress={() => setIsEnlarged(!isEnlarged)}
          style={tw`min-h-12 justify-center`}
        >
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={{ width, height: width / aspectRatio }}
          />
        </Touchable>
      </ScrollView>
    </View>
  );
}

/** The part of the page that a value (`valueId`) or an unread line (`lineIndex`) came from. */
export default function SourceCrop({ reportId, valueId, lineIndex }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('review');
  const { uri, error, retry } = useDownload(
    valueId
      ? describeValueCrop(reportId, valueId)
      : describeUnreadLineCrop(reportId, lineIndex),
  );

  return (
    <Field label={t('crop.label')}>
      {uri ? (
        <CropImage uri={uri} />
      ) : (
        <View
          style={tw`min-h-12.5 flex-row items-center justify-center gap-3 rounded-xl bg-neutralTint px-3 py-1`}
        >
          {error ? (
            <>
              <Text variant="caption" color="neutral" style={tw`flex-1`}>
                {getErrorText(t, error)}
              </Text>
              <Button
                variant="link"
                label={t('common:retry')}
                onPress={retry}
                style={tw`max-w-2/5`}
              />
            </>
          ) : (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.muted}
            />
          )}
        </View>
      )}
    </Field>
  );
}
