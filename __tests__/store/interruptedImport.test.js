import { expireSession, signOut } from '../../src/store/session/thunks';
import { queueUploads } from '../../src/store/uploads/importUploads';
import { settle, startStore } from '../support/startStore';
import { buildPdf } from '../support/uploads';

const FILE_NAMES = ['a.pdf', 'b.pdf', 'c.pdf'];

/** Dispatches `endSession` while the first file of a batch is being copied. */
async function interruptImport(endSession) {
  const { store, services } = await startStore();
  const { importUpload } = services.files;
  const copyFile = importUpload.getMockImplementation();
  importUpload.mockImplementationOnce(async (uri, fileName) => {
    await store.dispatch(endSession);
    return copyFile(uri, fileName);
  });
  store.dispatch(
    queueUploads({
      source: 'pdf',
      reports: FILE_NAMES.map(name => [buildPdf(name)]),
    }),
  );
  await settle();
  return services.files;
}

it('keeps the files when the session expires', async () => {
  const files = await interruptImport(expireSession());
  expect(files.uploads.size).toBe(FILE_NAMES.length);
});

it('deletes the files when the user signs out', async () => {
  const files = await interruptImport(signOut());
  expect(files.uploads.size).toBe(0);
});
