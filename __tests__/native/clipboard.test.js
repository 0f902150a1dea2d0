import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../src/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

it('copies the text', async () => {
  await clipboard.copyText('Ferritin');
  expect(Clipboard.setString).toHaveBeenCalledWith('Ferritin');
});
