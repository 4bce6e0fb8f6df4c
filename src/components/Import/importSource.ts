import { getImportFileError } from '@homefelt/domain';
import type { FilePicker } from '../../services/deviceServices';

export interface ImportSource {
  /** Null for pasted cells. */
  fileName: string | null;
  text: string;
}

type PickOutcome =
  | { status: 'picked'; source: ImportSource }
  | { status: 'cancelled' }
  | { status: 'refused'; message: string };

const UNREADABLE_FILE_MESSAGE =
  'That file couldn’t be opened as text. Save your sheet as CSV UTF-8, or copy its cells and paste them here.';

export async function pickImportSource(
  filePicker: FilePicker,
): Promise<PickOutcome> {
  try {
    const file = await filePicker.pickFile();
    if (file === null) {
      return { status: 'cancelled' };
    }
    const message = getImportFileError(file.fileName, file.byteCount);
    if (message !== null) {
      return { status: 'refused', message };
    }
    return {
      status: 'picked',
      source: { fileName: file.fileName, text: await file.readText() },
    };
  } catch {
    return { status: 'refused', message: UNREADABLE_FILE_MESSAGE };
  }
}

export function getChangeSourceLabel({ fileName }: ImportSource): string {
  return fileName === null ? 'Edit the cells' : 'Choose another file';
}
