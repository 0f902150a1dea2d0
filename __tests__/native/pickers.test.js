import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ImagePicker from 'react-native-image-crop-picker';
import { removeOriginalPhotos } from '../../src/native/files';
import { pickers } from '../../src/native/pickers';
import { createNativeError } from '../support/createNativeError';

jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));
jest.mock('../../src/native/files', () => ({
  removeOriginalPhotos: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

describe('pickPhotos', () => {
  it("overrides the library's defaults of five files, any media and HEIC", async () => {
    ImagePicker.openPicker.mockResolvedValue([]);
    await pickers.pickPhotos(100);
    expect(ImagePicker.openPicker).toHaveBeenCalledWith(
      expect.objectContaining({
        maxFiles: 100,
        mediaType: 'photo',
        forceJpg: true,
      }),
    );
  });

  it.each([
    ['iOS', '/tmp/a.jpg'],
    ['Android', 'file:///tmp/a.jpg'],
  ])('returns a file URI for the path that %s reports', async (_name, path) => {
    ImagePicker.openPicker.mockResolvedValue([{ path, mime: 'image/jpeg' }]);
    expect(await pickers.pickPhotos(100)).toEqual({
      status: 'picked',
      files: [
        { uri: 'file:///tmp/a.jpg', name: null, mediaType: 'image/jpeg' },
      ],
    });
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('reports %s as %s', async (code, status) => {
    ImagePicker.openPicker.mockRejectedValue(createNativeError(code));
    expect(await pickers.pickPhotos(100)).toEqual({ status, files: [] });
  });

  it("deletes the library's copies of the originals", async () => {
    ImagePicker.openPicker.mockResolvedValue([]);
    await pickers.pickPhotos(100);
    expect(removeOriginalPhotos).toHaveBeenCalled();
  });

  it('returns the photos even if a copy cannot be deleted', async () => {
    ImagePicker.openPicker.mockResolvedValue([
      { path: '/a.jpg', mime: 'image/jpeg' },
    ]);
    removeOriginalPhotos.mockRejectedValueOnce(
      createNativeError('EUNSPECIFIED'),
    );
    expect((await pickers.pickPhotos(100)).files).toHaveLength(1);
  });

  it('rejects on any other error', async () => {
    ImagePicker.openPicker.mockRejectedValue(
      createNativeError('E_NO_IMAGE_DATA_FOUND'),
    );
    await expect(pickers.pickPhotos(100)).rejects.toThrow(
      'E_NO_IMAGE_DATA_FOUND',
    );
  });
});

describe('pickPdfs', () => {
  it('pairs each name with its own copy when the copies come back reordered', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'may.pdf' },
      { uri: 'content://2', name: 'june.pdf' },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', sourceUri: 'content://2', localUri: 'file:///2' },
      { status: 'success', sourceUri: 'content://1', localUri: 'file:///1' },
    ]);
    expect((await pickers.pickPdfs()).files).toEqual([
      { uri: 'file:///1', name: 'may.pdf', mediaType: 'application/pdf' },
      { uri: 'file:///2', name: 'june.pdf', mediaType: 'application/pdf' },
    ]);
  });

  it('reports a dismissed picker as cancelled', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickers.pickPdfs()).toEqual({
      status: 'cancelled',
      files: [],
    });
  });

  it('rejects when a copy fails, which the library reports without rejecting', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'may.pdf' }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: 'content://1', copyError: 'No space' },
    ]);
    await expect(pickers.pickPdfs()).rejects.toThrow('No space');
  });
});
