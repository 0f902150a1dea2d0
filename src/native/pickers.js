import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import ImagePicker from 'react-native-image-crop-picker';
import { removeOriginalPhotos } from './files';
import { toFileUri } from './fileUri';

// About 340 dpi on an A4 page: enough for OCR and far below the upload limits.
const MAX_PHOTO_SIDE_PIXELS = 4000;
const PHOTO_QUALITY = 0.9;
const FALLBACK_PDF_NAME = 'report.pdf';

/**
 * A temporary file that the app owns. Pass it to `files.importUpload` or `files.discard`.
 *
 * @typedef {object} PickedFile
 * @property {string} uri Displayable in an `Image` if the file is a photo.
 * @property {string | null} name The name that the user knows, if any.
 * @property {string} mediaType
 *
 * @typedef {object} PickResult
 * @property {'picked' | 'cancelled' | 'denied' | 'unavailable'} status
 * @property {PickedFile[]} files Empty unless `status` is 'picked'.
 */

const PHOTO_ERROR_STATUSES = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

/** A picked URI is readable only briefly, and on Android it is not a file. */
async function copyDocuments(documents) {
  const copies = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: documents.map(({ uri }, index) => ({
      uri,
      fileName: `document-${index}.pdf`,
    })),
  });
  return documents.map(document => {
    const copy = copies.find(({ sourceUri }) => sourceUri === document.uri);
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name: document.name ?? FALLBACK_PDF_NAME,
      mediaType: 'application/pdf',
    };
  });
}

export const pickers = {
  /**
   * @param {number} maxCount Older Android pickers ignore it.
   * @returns {Promise<PickResult>}
   */
  async pickPhotos(maxCount) {
    try {
      const images = await ImagePicker.openPicker({
        mediaType: 'photo',
        multiple: true,
        maxFiles: maxCount,
        forceJpg: true,
        compressImageMaxWidth: MAX_PHOTO_SIDE_PIXELS,
        compressImageMaxHeight: MAX_PHOTO_SIDE_PIXELS,
        compressImageQuality: PHOTO_QUALITY,
      });
      const files = images.map(image => ({
        uri: toFileUri(image.path),
        name: null,
        mediaType: image.mime,
      }));
      return { status: 'picked', files };
    } catch (error) {
      if (error.code in PHOTO_ERROR_STATUSES) {
        return { status: PHOTO_ERROR_STATUSES[error.code], files: [] };
      }
      throw error;
    } finally {
      // A copy that cannot be deleted must not fail the pick. Sign-out tries again.
      await removeOriginalPhotos().catch(() => {});
    }
  },

  /** @returns {Promise<PickResult>} */
  async pickPdfs() {
    try {
      const documents = await pick({
        type: [types.pdf],
        allowMultiSelection: true,
      });
      return { status: 'picked', files: await copyDocuments(documents) };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'cancelled', files: [] };
      }
      throw error;
    }
  },
};
