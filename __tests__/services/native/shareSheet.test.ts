import Share, { type ShareOptions } from 'react-native-share';
import { shareSheet } from '../../../src/services/native/shareSheet';

// Like the library when the user cancels: it rejects unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }: ShareOptions) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

const FILE = { fileName: 'Büro.csv', mimeType: 'text/csv', text: 'Zoë' };

describe('native share sheet', () => {
  it('resolves when the user cancels sharing text', async () => {
    await expect(shareSheet.shareText('K7QM4X')).resolves.toBeUndefined();
  });

  it('resolves when the user cancels sharing a file', async () => {
    await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
  });

  it('shares a file as UTF-8 under its name', async () => {
    await shareSheet.shareFile(FILE);

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        urls: ['data:text/csv;base64,Wm/Dqw=='],
        filenames: ['Büro.csv'],
      }),
    );
  });
});
