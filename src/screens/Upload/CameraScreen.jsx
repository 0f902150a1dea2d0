import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { MAX_PAGE_COUNT } from '../../store/uploads/limits';
import FramingGuide from './FramingGuide';
import PageStrip from './PageStrip';
import { useStagedBatch } from './useStagedBatch';

function usePageCapture(cameraRef) {
  const { t } = useTranslation('upload');
  const showToast = useToast();
  const [files, setFiles] = useState([]);
  const [retakeIndex, setRetakeIndex] = useState(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const pageIndex = retakeIndex ?? files.length;

  async function capturePage() {
    setIsCapturing(true);
    try {
      const file = await cameraRef.current.capture();
      setFiles([
        ...files.slice(0, pageIndex),
        file,
        ...files.slice(pageIndex + 1),
      ]);
      setRetakeIndex(null);
    } catch {
      showToast(t('camera.failed'));
    }
    setIsCapturing(false);
  }

  return {
    files,
    pageIndex,
    retakeIndex,
    setRetakeIndex,
    isCapturing,
    capturePage,
  };
}

/** Photographs the pages of one report on a phone that has no document scanner. */
export default function CameraScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');
  const insets = useSafeAreaInsets();
  const { CameraView } = useServices();
  const cameraRef = useRef(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {
    files,
    pageIndex,
    retakeIndex,
    setRetakeIndex,
    isCapturing,
    capturePage,
  } = usePageCapture(cameraRef);
  const { submit, isSubmitted } = useStagedBatch(files);
  const isFull = pageIndex >= MAX_PAGE_COUNT;
  const titleKey = retakeIndex === null ? 'camera.page' : 'camera.retakePage';

  return (
    <View
      style={tw.style('flex-1 bg-backdrop', {
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      })}
    >
      <StatusBar barStyle="light-content" />
      <View style={tw`min-h-13 flex-row items-center px-1.5`}>
        <IconButton
          icon={X}
          color="onGradient"
          label={t('common:close')}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="section"
          color="onGradient"
          style={tw`flex-1 text-center`}
        >
          {t(titleKey, { pageNumber: Math.min(pageIndex + 1, MAX_PAGE_COUNT) })}
        </Text>
        <IconButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          color="onGradient"
          role="switch"
          aria-checked={isTorchOn}
          label={t('camera.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={tw`flex-1`}>
        <CameraView ref={cameraRef} isTorchOn={isTorchOn} style={tw`flex-1`} />
        <FramingGuide />
      </View>
      <Text
        variant="caption"
        color="onGradient"
        style={tw`px-4 pb-1 pt-3 text-center`}
      >
        {t(isFull ? 'errors:too_many_pages' : 'camera.hint')}
      </Text>
      <PageStrip
        files={files}
        selectedIndex={retakeIndex}
        onSelect={setRetakeIndex}
      />
      <View style={tw`flex-row items-center px-4 pb-4 pt-1`}>
        <View style={tw`flex-1`} />
        <Touchable
          aria-label={t('camera.shutter')}
          isDisabled={isFull || isCapturing || isSubmitted}
          onPress={capturePage}
          style={tw`h-18 w-18 rounded-full border-4 border-onGradient p-1`}
        >
          <View style={tw`flex-1 rounded-full bg-onGradient`} />
        </Touchable>
        <View style={tw`flex-1 items-end`}>
          {files.length > 0 && (
            <Button
              variant="onGradient"
              label={t('common:done')}
              isLoading={isSubmitted}
              isDisabled={isCapturing}
              onPress={() =>
                submit({
                  source: 'scan',
                  reports: [files],
                  replacedReportId: route.params?.replacedReportId,
                })
              }
            />
          )}
        </View>
      </View>
      <DiscardChangesSheet hasChanges={files.length > 0 && !isSubmitted} />
    </View>
  );
}
