import { Base64 } from 'js-base64';
import Share from 'react-native-share';
import type { ShareSheet } from '../deviceServices';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, text }) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${Base64.encode(text)}`],
      filenames: [fileName],
      type: mimeType,
      // The library's Android FileProvider does not cover the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
