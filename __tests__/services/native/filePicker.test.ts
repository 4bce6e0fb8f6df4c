import { errorCodes, pick } from '@react-native-documents/picker';
import { filePicker } from '../../../src/services/native/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(async () => [
    { uri: 'content://documents/1', name: 'poker.csv', size: 15 },
  ]),
}));

function mockFileText(text: string | undefined): void {
  const response = new Response();
  jest
    .spyOn(response, 'text')
    .mockImplementation(jest.fn().mockResolvedValue(text));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

describe('native file picker', () => {
  it('describes the picked file', async () => {
    expect(await filePicker.pickFile()).toMatchObject({
      fileName: 'poker.csv',
      byteCount: 15,
    });
  });

  it.each(['Date,Player,Net', ''])('reads the text %p', async text => {
    mockFileText(text);

    const file = await filePicker.pickFile();

    expect(await file?.readText()).toBe(text);
  });

  it('rejects when iOS cannot decode the file', async () => {
    mockFileText(undefined);

    const file = await filePicker.pickFile();

    await expect(file?.readText()).rejects.toThrow('not UTF-8');
  });

  it('resolves to null when the user cancels', async () => {
    jest
      .mocked(pick)
      .mockRejectedValueOnce({ code: errorCodes.OPERATION_CANCELED });

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('passes on any other failure', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(filePicker.pickFile()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});
