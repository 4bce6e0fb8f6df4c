import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../src/services/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));

it.each([
  ['Date\tAna', 'Date\tAna'],
  ['null', ''],
])('reads the library’s %j as %j', async (nativeText, expectedText) => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue(nativeText);

  expect(await clipboard.getText()).toBe(expectedText);
});
