import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../services/ServicesContext';
import type { League } from '../../store/api/generated/leagues';
import { colors } from '../../theme/colors';
import { showErrorToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import Card from '../Layout/Card';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import AppText from '../Text/AppText';
import { useCopyInviteCode } from './useCopyInviteCode';

const QR_CODE_SIZE = 168;

interface InviteSheetProps {
  league: League;
  isOpen: boolean;
  onClose(): void;
}

export default function InviteSheet({
  league: { name, inviteCode, inviteUrl },
  isOpen,
  onClose,
}: InviteSheetProps): ReactNode {
  const { shareSheet } = useServices();
  const copyInviteCode = useCopyInviteCode(inviteCode);

  const handleShare = async (): Promise<void> => {
    try {
      await shareSheet.shareText(
        `Take a seat in ${name} on Homefelt: ${inviteUrl}`,
      );
    } catch {
      showErrorToast('Couldn’t open sharing. Copy the code instead.');
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      title="Invite players"
      subtitle="The commissioner decides who joins."
      onClose={onClose}
    >
      <Card variant="hero" className="items-center gap-3">
        <View
          accessible
          role="img"
          aria-label="Invite QR code"
          className="mt-1 rounded-card bg-foreground p-4"
        >
          <QRCode
            value={inviteUrl}
            size={QR_CODE_SIZE}
            color={colors.background}
            backgroundColor={colors.foreground}
          />
        </View>
        <AppText variant="title" color="highlight" style={styles.code}>
          {inviteCode}
        </AppText>
      </Card>
      <SheetFooter>
        <View className="flex-row gap-3">
          <ActionButton
            label="Copy"
            accessibilityLabel="Copy code"
            icon={Copy}
            variant="secondary"
            className="flex-1"
            onPress={copyInviteCode}
          />
          <ActionButton
            label="Share"
            accessibilityLabel="Share link"
            icon={Share}
            className="flex-1"
            onPress={handleShare}
          />
        </View>
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 5 } });
