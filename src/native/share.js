import Share from 'react-native-share';

/** Opens the system share sheet. Dismissing it is not an error. */
export const share = {
  /** @param {string} text */
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  /**
   * @param {string} uri From `files.download`.
   * @param {string} mediaType
   */
  async shareFile(uri, mediaType) {
    await Share.open({ url: uri, type: mediaType, failOnCancel: false });
  },
};
