import DocumentScanner from 'react-native-document-scanner-plugin';
import { scanner } from '../../src/native/scanner';
import { createNativeError } from '../support/createNativeError';

jest.mock('react-native-document-scanner-plugin', () => ({
  __esModule: true,
  default: { scanDocument: jest.fn() },
  ScanDocumentResponseStatus: { Success: 'success', Cancel: 'cancel' },
}));

it('returns the scanned pages in order', async () => {
  DocumentScanner.scanDocument.mockResolvedValue({
    status: 'success',
    scannedImages: ['file:///1.jpg', 'file:///2.jpg'],
  });
  const { files } = await scanner.scanPages(40);
  expect(files.map(file => file.uri)).toEqual([
    'file:///1.jpg',
    'file:///2.jpg',
  ]);
});

it('reports a cancelled scan, whose response has no image list', async () => {
  DocumentScanner.scanDocument.mockResolvedValue({ status: 'cancel' });
  expect(await scanner.scanPages(40)).toEqual({
    status: 'cancelled',
    files: [],
  });
});

it('treats a successful scan without pages as cancelled', async () => {
  DocumentScanner.scanDocument.mockResolvedValue({
    status: 'success',
    scannedImages: [],
  });
  expect((await scanner.scanPages(40)).status).toBe('cancelled');
});

it('reports a scanner that cannot start as unavailable', async () => {
  DocumentScanner.scanDocument.mockRejectedValue(
    createNativeError('document scan error'),
  );
  expect((await scanner.scanPages(40)).status).toBe('unavailable');
});

it('rejects on an error that is not the scanner’s own', async () => {
  DocumentScanner.scanDocument.mockRejectedValue(new Error('No activity'));
  await expect(scanner.scanPages(40)).rejects.toThrow('No activity');
});
