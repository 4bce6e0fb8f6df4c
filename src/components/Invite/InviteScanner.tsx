import { parseInviteLink } from '@homefelt/domain';
import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import Notice from '../Feedback/Notice';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import CameraAccessView from './CameraAccessView';
import { useCameraAccess } from './useCameraAccess';

const CORNER_MARKS_PATH =
  'M2 24V14A12 12 0 0 1 14 2h10M76 2h10a12 12 0 0 1 12 12v10M98 76v10a12 12 0 0 1-12 12H76M24 98H14A12 12 0 0 1 2 86V76';

interface InviteScannerProps {
  onScan(inviteCode: string): void;
}

function Viewfinder({ onScan }: InviteScannerProps): ReactNode {
  const { codeScanner, haptics } = useServices();
  const isFocused = useIsFocused();
  const [isUnrelatedCode, setIsUnrelatedCode] = useState(false);
  const lastTextRef = useRef<string | null>(null);

  const handleScan = (text: string): void => {
    // The camera reports a code in every frame that shows it.
    if (text === lastTextRef.current) {
      return;
    }
    lastTextRef.current = text;

    const inviteCode = parseInviteLink(text);
    setIsUnrelatedCode(inviteCode === null);
    haptics.trigger(inviteCode === null ? 'warning' : 'success');
    if (inviteCode !== null) {
      onScan(inviteCode);
    }
  };

  return (
    <>
      {isFocused && <codeScanner.Camera onScan={handleScan} />}
      <View className="flex-1 items-center justify-center gap-3 p-4">
        <View className="aspect-square w-1/2">
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNER_MARKS_PATH}
              fill="none"
              stroke={isUnrelatedCode ? colors.loss : colors.highlight}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <View className="rounded-full bg-background/80 px-3 py-1.5">
          <AppText
            variant="caption"
            weight="semibold"
            color={isUnrelatedCode ? 'loss' : 'foreground'}
            aria-live="polite"
            className="text-center"
          >
            {isUnrelatedCode
              ? 'That’s not a Homefelt invite'
              : 'Point at a league’s QR code'}
          </AppText>
        </View>
      </View>
    </>
  );
}

export default function InviteScanner({
  onScan,
}: InviteScannerProps): ReactNode {
  const { status, requestAccess } = useCameraAccess();
  if (status === 'unavailable') {
    return (
      <Notice
        icon={CameraOff}
        title="This phone has no camera"
        message="Enter the invite code instead."
      />
    );
  }
  return (
    <Card
      variant="hero"
      isPadded={false}
      className="max-h-[350px] min-h-[210px] grow"
    >
      {status === 'granted' ? (
        <Viewfinder onScan={onScan} />
      ) : (
        <View className="grow p-3">
          <CameraAccessView status={status} onRequestAccess={requestAccess} />
        </View>
      )}
    </Card>
  );
}
