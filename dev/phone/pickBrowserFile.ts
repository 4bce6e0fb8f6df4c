import type { PickedFile } from '../../src/services/deviceServices';

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    readText: () => file.text(),
  };
}

export function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}
