import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { files, removeOriginalPhotos } from '../../src/native/files';

// Like the library, this file system takes plain paths, and mkdir rejects an existing directory.
const mockFileSystem = new Map();
const mockFetch = jest.fn();

jest.mock('react-native-blob-util', () => {
  async function copyFile(source, target) {
    if (!mockFileSystem.has(source)) {
      throw new Error(`No such file: ${source}`);
    }
    mockFileSystem.set(target, mockFileSystem.get(source));
  }
  return {
    ios: { excludeFromBackupKey: jest.fn(async () => {}) },
    config: ({ path }) => ({
      async fetch(...request) {
        mockFileSystem.set(path, 'partial');
        const { status, body } = await mockFetch(...request);
        mockFileSystem.set(path, body);
        return { info: () => ({ status }) };
      },
    }),
    fs: {
      dirs: {
        DocumentDir: '/documents',
        CacheDir: '/cache',
        PictureDir: '/external/files/Pictures',
      },
      exists: async path => mockFileSystem.has(path),
      async mkdir(path) {
        if (mockFileSystem.has(path)) {
          throw Object.assign(new Error('Exists'), { code: 'EEXIST' });
        }
        mockFileSystem.set(path, null);
      },
      ls: async path =>
        [...mockFileSystem.keys()]
          .filter(key => key.startsWith(`${path}/`))
          .map(key => key.slice(path.length + 1)),
      cp: copyFile,
      async mv(source, target) {
        await copyFile(source, target);
        mockFileSystem.delete(source);
      },
      unlink: async path =>
        [...mockFileSystem.keys()]
          .filter(key => key === path || key.startsWith(`${path}/`))
          .forEach(key => mockFileSystem.delete(key)),
      async stat(path) {
        if (!mockFileSystem.has(path)) {
          throw new Error(`No such file: ${path}`);
        }
        return { size: String(mockFileSystem.get(path).length) };
      },
      hash: async (path, algorithm) =>
        `${algorithm}:${mockFileSystem.get(path)}`,
    },
  };
});

const FILE_URL = 'https://api.plainlab.test/reports/1/file';
const OPTIONS = {
  headers: { Authorization: 'Bearer token' },
  fileName: 'a.pdf',
};

function importFile(fileName = 'a.pdf') {
  mockFileSystem.set('/tmp/мій звіт.pdf', 'content');
  return files.importUpload(encodeURI('file:///tmp/мій звіт.pdf'), fileName);
}

beforeEach(() => {
  mockFileSystem.clear();
  mockFetch.mockResolvedValue({ status: 200, body: 'content' });
});

describe('importUpload', () => {
  it('returns the size and SHA-256 of a file with a percent-encoded URI', async () => {
    expect(await importFile()).toEqual({ size: 7, hash: 'sha256:content' });
  });

  it('deletes the picked file', async () => {
    await importFile();
    expect(mockFileSystem.has('/tmp/мій звіт.pdf')).toBe(false);
  });

  it('accepts an existing upload directory', async () => {
    await importFile('a.pdf');
    await importFile('b.pdf');
    expect(mockFileSystem.has('/documents/uploads/b.pdf')).toBe(true);
  });

  it('excludes the directory from iCloud on iOS only', async () => {
    await importFile();
    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
      Platform.select({ ios: [['/documents/uploads']], android: [] }),
    );
  });

  it('describes a file that an earlier call has already moved', async () => {
    await importFile('a.pdf');
    expect(await files.importUpload('file:///gone', 'a.pdf')).toEqual({
      size: 7,
      hash: 'sha256:content',
    });
  });

  it('rejects when the picked file is gone', async () => {
    await expect(files.importUpload('file:///gone', 'a.pdf')).rejects.toThrow(
      'No such file',
    );
  });
});

describe('getUploadPart', () => {
  it("describes the file for React Native's FormData", async () => {
    await importFile();
    expect(await files.getUploadPart('a.pdf', 'application/pdf')).toEqual({
      uri: 'file:///documents/uploads/a.pdf',
      name: 'a.pdf',
      type: 'application/pdf',
    });
  });

  it('returns null for a removed file', async () => {
    await importFile();
    await files.removeUpload('a.pdf');
    expect(await files.getUploadPart('a.pdf', 'application/pdf')).toBeNull();
  });
});

describe('listUploads', () => {
  it('lists the stored names', async () => {
    await importFile();
    expect(await files.listUploads()).toEqual(['a.pdf']);
  });

  it('is empty before the directory exists', async () => {
    expect(await files.listUploads()).toEqual([]);
  });
});

describe('download', () => {
  it('sends the headers', async () => {
    await files.download(FILE_URL, OPTIONS);
    expect(mockFetch).toHaveBeenCalledWith('GET', FILE_URL, OPTIONS.headers);
  });

  it('serves a cached file without a request', async () => {
    await files.download(FILE_URL, OPTIONS);
    expect(await files.download(FILE_URL, OPTIONS)).toBe(
      'file:///cache/downloads/a.pdf',
    );
    expect(mockFetch).toHaveBeenCalledTimes(1);
  });

  it('replaces a cached file on reload', async () => {
    await files.download(FILE_URL, OPTIONS);
    mockFetch.mockResolvedValue({ status: 200, body: 'newer' });
    await files.download(FILE_URL, { ...OPTIONS, reload: true });
    expect(mockFileSystem.get('/cache/downloads/a.pdf')).toBe('newer');
  });

  it('rejects with the status of a refusal, which the library resolves', async () => {
    mockFetch.mockResolvedValue({ status: 404, body: '{}' });
    await expect(files.download(FILE_URL, OPTIONS)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('caches nothing from an interrupted transfer', async () => {
    mockFetch.mockRejectedValue(new Error('Connection lost'));
    await expect(files.download(FILE_URL, OPTIONS)).rejects.toThrow();
    expect([...mockFileSystem.keys()]).toEqual(['/cache/downloads']);
  });
});

it('clears uploads and downloads', async () => {
  await importFile();
  await files.download(FILE_URL, OPTIONS);
  await files.clear();
  expect(mockFileSystem.size).toBe(0);
});

describe("the Android photo picker's copies", () => {
  const ORIGINAL_DIRECTORIES = [
    '/cache/react-native-image-crop-picker',
    '/external/cache/temp',
  ];
  const COMPRESSED_PATH = '/external/files/Pictures/a.jpg';

  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    [...ORIGINAL_DIRECTORIES, COMPRESSED_PATH].forEach(path =>
      mockFileSystem.set(path, null),
    );
  });

  afterEach(() => platform.restore());

  it('deletes the originals and keeps the returned file', async () => {
    await removeOriginalPhotos();
    expect([...mockFileSystem.keys()]).toEqual([COMPRESSED_PATH]);
  });

  it('deletes the originals at sign-out', async () => {
    await files.clear();
    expect(ORIGINAL_DIRECTORIES.some(path => mockFileSystem.has(path))).toBe(
      false,
    );
  });
});
