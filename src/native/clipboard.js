import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  /** @param {string} text */
  async copyText(text) {
    Clipboard.setString(text);
  },
};
