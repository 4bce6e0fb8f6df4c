import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCodeScanner } from 'react-native-vision-camera';
import CodeCamera from '../../../src/services/native/CodeCamera';
import { createCodeScanner } from '../../../src/services/native/codeScanner';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: {
    getAvailableCameraDevices: jest.fn(() => []),
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(async () => 'denied'),
  },
  useCameraDevice: jest.fn(),
  useCodeScanner: jest.fn(),
}));

const FRAME = { width: 1080, height: 1920 };

beforeEach(() => jest.clearAllMocks());

describe('native code scanner', () => {
  it.each([
    ['ios', 'not-determined', 'undetermined'],
    ['ios', 'denied', 'denied'],
    ['ios', 'restricted', 'denied'],
    ['android', 'denied', 'undetermined'],
    ['android', 'granted', 'granted'],
  ] as const)(
    'on %s reads %s before any request as %s',
    (platform, status, expectedPermission) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue(status);

      expect(createCodeScanner().getPermission()).toBe(expectedPermission);
    },
  );

  it('reports a denied request on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue('denied');
    const codeScanner = createCodeScanner();

    await codeScanner.requestPermission();

    expect(codeScanner.getPermission()).toBe('denied');
  });

  it('has no camera when the device list is empty', () => {
    expect(createCodeScanner().hasCamera()).toBe(false);
  });

  it('reports only a code that was decoded', () => {
    const handleScan = jest.fn();
    render(<CodeCamera onScan={handleScan} />);
    const [[{ onCodeScanned }]] = jest.mocked(useCodeScanner).mock.calls;

    onCodeScanned([{ type: 'qr' }], FRAME);
    onCodeScanned([{ type: 'qr' }, { type: 'qr', value: 'K7QM4X' }], FRAME);

    expect(handleScan.mock.calls).toEqual([['K7QM4X']]);
  });
});
