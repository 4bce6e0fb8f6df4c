import { Linking, Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { CodeScanner } from '../deviceServices';
import CodeCamera from './CodeCamera';

/**
 * Must not call the library during start-up: it reads the device list once, when Metro's inline
 * require first loads it, and Android fills that list asynchronously.
 */
export function createCodeScanner(): CodeScanner {
  let wasRequested = false;

  return {
    Camera: CodeCamera,

    hasCamera() {
      return Camera.getAvailableCameraDevices().some(
        device => device.position === 'back',
      );
    },

    getPermission() {
      const status = Camera.getCameraPermissionStatus();
      if (status === 'granted') {
        return 'granted';
      }
      // Android also reports `denied` before the first request. After a permanent denial, a
      // request resolves at once without a prompt.
      const canRequest =
        status === 'not-determined' ||
        (Platform.OS === 'android' && !wasRequested);
      return canRequest ? 'undetermined' : 'denied';
    },

    requestPermission() {
      wasRequested = true;
      return Camera.requestCameraPermission();
    },

    openSettings() {
      return Linking.openSettings();
    },
  };
}
