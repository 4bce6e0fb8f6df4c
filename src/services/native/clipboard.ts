import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../deviceServices';

export const clipboard: Clipboard = {
  setText(text) {
    NativeClipboard.setString(text);
  },
};
