import { device, getDeviceSetting } from './device';
import { storePickedFile } from './files';

function chooseFiles(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: true });
    input.oncancel = () => resolve({ status: 'cancelled', files: [] });
    input.onchange = async () => {
      const files = await Promise.all(
        [...input.files].map(async file => ({
          uri: await storePickedFile(file),
          name: file.type.startsWith('image/') ? null : file.name,
          mediaType: file.type,
        })),
      );
      resolve({ status: 'picked', files });
    };
    input.click();
  });
}

export const pickers = {
  pickPhotos: async () =>
    getDeviceSetting('libraryPermission') === 'granted'
      ? chooseFiles('image/*')
      : { status: 'denied', files: [] },
  pickPdfs: () => chooseFiles('application/pdf'),
};

export const scanner = {
  scanPages: async () =>
    getDeviceSetting('scanner') === 'available'
      ? chooseFiles('image/*')
      : { status: 'unavailable', files: [] },
};

export const permissions = {
  requestCamera: async () => getDeviceSetting('cameraPermission'),
  async openSettings() {
    device.settingsOpenCount += 1;
  },
};

export async function capturePhoto() {
  const { files } = await chooseFiles('image/*');
  if (!files.length) {
    throw new Error('No photo was chosen.');
  }
  return files[0];
}
