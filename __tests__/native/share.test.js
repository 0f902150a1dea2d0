import Share from 'react-native-share';
import { share } from '../../src/native/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

/** The library rejects a dismissal unless `failOnCancel` is false. */
async function dismissSheet({ failOnCancel = true }) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return { dismissedAction: true, success: false };
}

it('resolves when the text sheet is dismissed', async () => {
  Share.open.mockImplementation(dismissSheet);
  await expect(share.shareText('Summary')).resolves.toBeUndefined();
});

it('shares a file by URL and media type', async () => {
  Share.open.mockImplementation(dismissSheet);
  await share.shareFile('file:///a.pdf', 'application/pdf');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///a.pdf', type: 'application/pdf' }),
  );
});

it('rejects when the sheet fails to open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(share.shareText('Summary')).rejects.toThrow('not_available');
});
