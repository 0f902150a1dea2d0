import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import IconButton from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { useImageAspectRatio } from '../../hooks/useImageAspectRatio';
import { SHADOWS } from '../../theme/tokens';
import {
  clampZoom,
  fitImage,
  INITIAL_ZOOM,
  MIN_SCALE,
  panZoom,
  scaleZoom,
} from './zoom';

const A4_ASPECT_RATIO = 210 / 297;
const DOUBLE_TAP_FACTOR = 2.5;
const BUTTON_FACTOR = 1.6;

/** Zooms by pinch, double tap or buttons, and pans by drag. */
export default function ZoomableImage({ uri, label, onError }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const layout = fitImage(frame, useImageAspectRatio(uri, A4_ASPECT_RATIO));
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(
        scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), changeX, changeY, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const isZoomed = zoom.get().scale > MIN_SCALE;
      zoom.set(
        isZoomed
          ? INITIAL_ZOOM
          : scaleZoom(zoom.get(), DOUBLE_TAP_FACTOR, { x, y }, layout),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = clampZoom(zoom.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const zoomAtCenter = factor =>
    zoom.set(
      scaleZoom(
        zoom.get(),
        factor,
        { x: frame.width / 2, y: frame.height / 2 },
        layout,
      ),
    );

  return (
    <View
      style={tw`flex-1 overflow-hidden`}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={tw`flex-1 justify-center`}>
          <Animated.View style={[{ height: layout.imageHeight }, zoomStyle]}>
            {/* Android would otherwise downsample the photo, to 2048 px at most, which blurs on zoom. */}
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="none"
              onError={onError}
              style={tw`flex-1`}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        style={tw.style(
          'absolute bottom-2 right-2 flex-row rounded-full bg-card',
          { boxShadow: SHADOWS.raised },
        )}
      >
        <IconButton
          icon={ZoomOut}
          label={t('original.zoomOut')}
          onPress={() => zoomAtCenter(1 / BUTTON_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('original.zoomIn')}
          onPress={() => zoomAtCenter(BUTTON_FACTOR)}
        />
      </View>
    </View>
  );
}
