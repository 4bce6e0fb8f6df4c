import { useEffect, useState } from 'react';
import type {
  CodeScanner,
  PermissionStatus,
} from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';

export type CameraStatus = PermissionStatus | 'requesting' | 'unavailable';

interface CameraAccess {
  status: CameraStatus;
  requestAccess(): Promise<void>;
}

function getCameraStatus(codeScanner: CodeScanner): CameraStatus {
  return codeScanner.hasCamera() ? codeScanner.getPermission() : 'unavailable';
}

export function useCameraAccess(): CameraAccess {
  const { codeScanner, lifecycle } = useServices();
  const [status, setStatus] = useState(() => getCameraStatus(codeScanner));

  // The user may come back from the phone's settings with access granted.
  useEffect(
    () =>
      lifecycle.subscribe(isForeground => {
        if (isForeground && getCameraStatus(codeScanner) === 'granted') {
          setStatus('granted');
        }
      }),
    [codeScanner, lifecycle],
  );

  const requestAccess = async (): Promise<void> => {
    setStatus('requesting');
    setStatus(await codeScanner.requestPermission());
  };

  return { status, requestAccess };
}
