import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type { FilePicker } from '../deviceServices';

const UNNAMED_FILE_NAME = 'Untitled';

async function readText(uri: string): Promise<string> {
  const response = await fetch(uri);
  // iOS resolves to no value, instead of rejecting, for bytes that are not UTF-8.
  const text: unknown = await response.text();
  if (typeof text !== 'string') {
    throw new Error('The picked file is not UTF-8 text');
  }
  return text;
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No `type` filter: Android providers report CSV files under many MIME types.
      const [file] = await pick({ mode: 'import' });
      return {
        fileName: file.name ?? UNNAMED_FILE_NAME,
        byteCount: file.size,
        readText: () => readText(file.uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
