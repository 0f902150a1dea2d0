import { useImperativeHandle, useRef } from 'react';
import { Camera, CameraType } from 'react-native-camera-kit';
import { toFileUri } from './fileUri';

/**
 * The back camera's viewfinder. Needs the camera permission.
 *
 * @param {object} props
 * @param {import('react').Ref<{ capture: () => Promise<import('./pickers').PickedFile> }>} props.ref
 * @param {boolean} props.isTorchOn
 * @param {object} props.style
 */
export function CameraView({ ref, isTorchOn, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const { uri } = await cameraRef.current.capture();
      return { uri: toFileUri(uri), name: null, mediaType: 'image/jpeg' };
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      cameraType={CameraType.Back}
      flashMode="off"
      torchMode={isTorchOn ? 'on' : 'off'}
      style={style}
    />
  );
}
