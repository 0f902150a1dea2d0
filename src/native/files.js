import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { toFilePath, toFileUri } from './fileUri';

const { fs } = BlobUtil;

// Only file names are persisted: iOS moves the app's container on every update.
const UPLOAD_DIRECTORY = `${fs.dirs.DocumentDir}/uploads`;
const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;
// `PictureDir` is private to the app, and '' while the external volume is not mounted.
const ANDROID_PICTURE_SUFFIX = '/files/Pictures';
const DOWNLOAD_TIMEOUT_MS = 60_000;
const HTTP_OK = 200;

let downloadCount = 0;

async function ensureDirectory(path) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}

async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/**
 * On Android, react-native-image-crop-picker copies each original into a cache directory and
 * returns a compressed copy in `PictureDir`. Its own `clean` misses the external cache.
 */
export async function removeOriginalPhotos() {
  if (Platform.OS !== 'android') {
    return;
  }
  await removePath(`${fs.dirs.CacheDir}/react-native-image-crop-picker`);
  if (fs.dirs.PictureDir.endsWith(ANDROID_PICTURE_SUFFIX)) {
    await removePath(
      fs.dirs.PictureDir.replace(ANDROID_PICTURE_SUFFIX, '/cache/temp'),
    );
  }
}

async function fetchToPath(url, headers, path) {
  // The library also writes error bodies and interrupted transfers to its target.
  downloadCount += 1;
  const partialPath = `${path}.${downloadCount}.part`;
  try {
    const response = await BlobUtil.config({
      path: partialPath,
      timeout: DOWNLOAD_TIMEOUT_MS,
    }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status !== HTTP_OK) {
      const error = new Error(`Download failed with HTTP status ${status}.`);
      throw Object.assign(error, { status });
    }
    await removePath(path);
    await fs.mv(partialPath, path);
  } finally {
    await removePath(partialPath);
  }
}

export const files = {
  /**
   * Moves a picked file into durable storage that is excluded from backups.
   * Repeating the call completes an interrupted one.
   *
   * @param {string} uri A `PickedFile`'s URI.
   * @param {string} fileName A unique name to store it under.
   * @returns {Promise<{ size: number, hash: string }>} Bytes and hexadecimal SHA-256.
   */
  async importUpload(uri, fileName) {
    await ensureDirectory(UPLOAD_DIRECTORY);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(UPLOAD_DIRECTORY);
    }
    const path = `${UPLOAD_DIRECTORY}/${fileName}`;
    const pickedPath = toFilePath(uri);
    if (await fs.exists(pickedPath)) {
      // fs.mv fails across Android volumes, and picked photos are on the external one.
      await removePath(path);
      await fs.cp(pickedPath, path);
      await fs.unlink(pickedPath);
    }
    const { size } = await fs.stat(path);
    return { size: Number(size), hash: await fs.hash(path, 'sha256') };
  },

  /** @returns {Promise<object | null>} A value for `FormData.append`, or null if the file is gone. */
  async getUploadPart(fileName, mediaType) {
    const path = `${UPLOAD_DIRECTORY}/${fileName}`;
    return (await fs.exists(path))
      ? { uri: toFileUri(path), name: fileName, type: mediaType }
      : null;
  },

  /** @returns {Promise<string[]>} The stored files' names. */
  listUploads: async () =>
    (await fs.exists(UPLOAD_DIRECTORY)) ? fs.ls(UPLOAD_DIRECTORY) : [],

  removeUpload: fileName => removePath(`${UPLOAD_DIRECTORY}/${fileName}`),

  /** Deletes a picked file that will not be imported. */
  discard: uri => removePath(toFilePath(uri)),

  /**
   * Downloads a file into the cache, unless it is already there. A refusal
   * rejects with an error that has the HTTP `status`.
   *
   * @param {string} url
   * @param {object} options
   * @param {Record<string, string>} options.headers
   * @param {string} options.fileName The cache key and the name shown when sharing, with an extension.
   * @param {boolean} [options.reload] Ignores a cached copy.
   * @returns {Promise<string>} A local URI for `Image`, `PdfView` or `share.shareFile`.
   */
  async download(url, { headers, fileName, reload = false }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    if (reload || !(await fs.exists(path))) {
      await ensureDirectory(DOWNLOAD_DIRECTORY);
      await fetchToPath(url, headers, path);
    }
    return toFileUri(path);
  },

  clearDownloads: () => removePath(DOWNLOAD_DIRECTORY),

  /** Deletes every queued upload and cached download, and what an interrupted photo pick left. */
  async clear() {
    await removePath(UPLOAD_DIRECTORY);
    await removePath(DOWNLOAD_DIRECTORY);
    await removeOriginalPhotos();
  },
};
