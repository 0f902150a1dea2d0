import { createObjectStore } from './objectStore';

const pickedFiles = createObjectStore('plainlab-picked');
const uploads = createObjectStore('plainlab-uploads');
const downloads = createObjectStore('plainlab-downloads');

/** The name of each downloaded file by its object URL, for the share stand-in. */
export const downloadNames = new Map();

async function computeHash(blob) {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await blob.arrayBuffer(),
  );
  return [...new Uint8Array(digest)]
    .map(byte => byte.toString(16).padStart(2, '0'))
    .join('');
}

async function fetchBlob(url, headers) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    const { status } = response;
    const error = new Error(`Download failed with HTTP status ${status}.`);
    throw Object.assign(error, { status });
  }
  return response.blob();
}

/** Like a phone's temporary file, a picked file outlives a restart. Returns its URI. */
export async function storePickedFile(file) {
  const uri = URL.createObjectURL(file);
  await pickedFiles.setMany({ [uri]: file });
  return uri;
}

function discard(uri) {
  URL.revokeObjectURL(uri);
  return pickedFiles.removeMany([uri]);
}

export const files = {
  async importUpload(uri, fileName) {
    const blob = (await pickedFiles.get(uri)) ?? (await uploads.get(fileName));
    await uploads.setMany({ [fileName]: blob });
    await discard(uri);
    return { size: blob.size, hash: await computeHash(blob) };
  },

  async getUploadPart(fileName, mediaType) {
    const blob = await uploads.get(fileName);
    return blob && new File([blob], fileName, { type: mediaType });
  },

  listUploads: () => uploads.getAllKeys(),

  removeUpload: fileName => uploads.removeMany([fileName]),

  discard,

  async download(url, { headers, fileName, reload = false }) {
    let blob = reload ? null : await downloads.get(fileName);
    if (!blob) {
      blob = await fetchBlob(url, headers);
      await downloads.setMany({ [fileName]: blob });
    }
    const uri = URL.createObjectURL(blob);
    downloadNames.set(uri, fileName);
    return uri;
  },

  clearDownloads: () => downloads.clear(),

  async clear() {
    await uploads.clear();
    await downloads.clear();
  },
};
