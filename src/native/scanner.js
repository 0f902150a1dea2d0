import DocumentScanner, {
  ScanDocumentResponseStatus,
} from 'react-native-document-scanner-plugin';
import { toFileUri } from './fileUri';

const JPEG_QUALITY_PERCENT = 90;
// The library's only error code. It covers a phone without Play services or VisionKit.
const SCAN_ERROR_CODE = 'document scan error';

export const scanner = {
  /**
   * Opens the system's document scanner, which finds page edges on the device.
   * Needs the camera permission.
   *
   * @param {number} maxPageCount Enforced on Android only.
   * @returns {Promise<import('./pickers').PickResult>}
   */
  async scanPages(maxPageCount) {
    try {
      const { status, scannedImages } = await DocumentScanner.scanDocument({
        croppedImageQuality: JPEG_QUALITY_PERCENT,
        maxNumDocuments: maxPageCount,
      });
      if (
        status === ScanDocumentResponseStatus.Cancel ||
        !scannedImages.length
      ) {
        return { status: 'cancelled', files: [] };
      }
      const files = scannedImages.map(image => ({
        uri: toFileUri(image),
        name: null,
        mediaType: 'image/jpeg',
      }));
      return { status: 'picked', files };
    } catch (error) {
      if (error.code === SCAN_ERROR_CODE) {
        return { status: 'unavailable', files: [] };
      }
      throw error;
    }
  },
};
