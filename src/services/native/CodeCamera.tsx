import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { CodeCameraProps } from '../deviceServices';
import { lifecycle } from './lifecycle';

export default function CodeCamera({
  onScan,
}: CodeCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsForeground), []);

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      // `value` is absent for a code that was located but not decoded.
      const text = codes.find(code => code.value)?.value;
      if (text) {
        onScan(text);
      }
    },
  });

  if (device === undefined) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isForeground}
      codeScanner={codeScanner}
      // The default surface view is not clipped by a parent's rounded corners.
      androidPreviewViewType="texture-view"
    />
  );
}
