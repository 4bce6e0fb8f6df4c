import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  CodeCameraProps,
  CodeScanner,
} from '../../src/services/deviceServices';
import { colors } from '../../src/theme/colors';
import type { PhoneStore } from './phoneStore';
import { requestFakePermission } from './requestFakePermission';

const styles = StyleSheet.create({ camera: { backgroundColor: colors.track } });

export function createFakeCodeScanner(phoneStore: PhoneStore): CodeScanner {
  function FakeCamera({ onScan }: CodeCameraProps): ReactElement {
    useEffect(() => phoneStore.subscribeToInput('scan', onScan), [onScan]);
    return (
      <View
        testID="fake-camera"
        style={[StyleSheet.absoluteFill, styles.camera]}
      />
    );
  }

  return {
    hasCamera: () => phoneStore.getState().hasCamera,
    getPermission: () => phoneStore.getState().cameraPermission,
    requestPermission: () =>
      requestFakePermission(phoneStore, 'cameraPermission'),
    openSettings: async () =>
      phoneStore.recordOutput({ kind: 'openedSettings' }),
    Camera: FakeCamera,
  };
}
