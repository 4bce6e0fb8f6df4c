import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import EmptyView from '../Feedback/EmptyView';
import type { CameraStatus } from './useCameraAccess';

interface CameraAccessViewProps {
  status: Exclude<CameraStatus, 'granted' | 'unavailable'>;
  onRequestAccess(): void;
}

/** Fills the viewfinder while there is no picture, and says how to get one. */
export default function CameraAccessView({
  status,
  onRequestAccess,
}: CameraAccessViewProps): ReactNode {
  const { codeScanner } = useServices();

  switch (status) {
    case 'undetermined':
      return (
        <EmptyView
          isCompact
          icon={QrCode}
          title="Scan an invite"
          message="Any member can show you the QR code."
          action={{
            label: 'Use camera',
            icon: Camera,
            variant: 'secondary',
            onPress: onRequestAccess,
          }}
        />
      );
    case 'requesting':
      return (
        <EmptyView
          isCompact
          icon={Camera}
          title="Asking for the camera"
          message="Homefelt only uses it to read invites."
        />
      );
    case 'denied':
      return (
        <EmptyView
          isCompact
          icon={CameraOff}
          title="Homefelt can’t use the camera"
          message="Turn it on in your phone’s settings."
          action={{
            label: 'Open settings',
            variant: 'secondary',
            onPress: () => codeScanner.openSettings(),
          }}
        />
      );
  }
}
