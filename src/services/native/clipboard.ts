import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../deviceServices';

export const clipboard: Clipboard = {
  async getText() {
    const text = await NativeClipboard.getString();
    // On Android, the library converts the missing text of a copied image to "null".
    return text === 'null' ? '' : text;
  },
  setText(text) {
    NativeClipboard.setString(text);
  },
};
