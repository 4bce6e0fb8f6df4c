import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { showSuccessToast } from '../../utils/toasts';
import PokerChip from '../Artwork/PokerChip';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import ReportSheet from '../Moderation/ReportSheet';
import BlockPlayerSheet from '../Player/BlockPlayerSheet';
import ConfirmSheet from '../Sheet/ConfirmSheet';
import Sheet from '../Sheet/Sheet';
import AppText from '../Text/AppText';
import type { ChatMessage } from './chatMessages';

type Step = 'options' | 'delete' | 'report' | 'block';

interface MessageSheetsProps {
  /** Null closes the sheets. */
  message: ChatMessage | null;
  viewerId: string;
  onToggleLike(message: ChatMessage): void;
  onDelete(message: ChatMessage): void;
  onClose(): void;
}

/** A message's options, and the confirmations that they lead to. */
export default function MessageSheets({
  message,
  viewerId,
  onToggleLike,
  onDelete,
  onClose,
}: MessageSheetsProps): ReactNode {
  const { clipboard } = useServices();
  const [step, setStep] = useState<Step>('options');
  const isOwn = message?.author.id === viewerId;

  const handleClose = (): void => {
    setStep('options');
    onClose();
  };

  const runAndClose = (action: (message: ChatMessage) => void): void => {
    if (message) {
      action(message);
    }
    handleClose();
  };

  const copyText = ({ text }: ChatMessage): void => {
    clipboard.setText(text ?? '');
    showSuccessToast('Message copied');
  };

  return (
    <>
      <Sheet
        isOpen={message !== null && step === 'options'}
        title={
          isOwn ? 'Your message' : `${message?.author.displayName}’s message`
        }
        onClose={handleClose}
      >
        <AppText
          color="foregroundMuted"
          numberOfLines={3}
          className="-mt-3 mb-1"
        >
          {`“${message?.text}”`}
        </AppText>
        <ListGroup>
          {!message?.write?.refusalMessage && (
            <ListRow
              left={
                <View className="h-10 w-10 items-center justify-center rounded-xl bg-highlight/15">
                  <PokerChip size={22} />
                </View>
              }
              title={
                message?.likedByUserIds.includes(viewerId)
                  ? 'Remove like'
                  : 'Like'
              }
              subtitle="Or double-tap the message"
              hasChevron={false}
              onPress={() => runAndClose(onToggleLike)}
            />
          )}
          <ListRow
            icon={Copy}
            title="Copy text"
            hasChevron={false}
            onPress={() => runAndClose(copyText)}
          />
          {isOwn && (
            <ListRow
              icon={Trash}
              iconColor="loss"
              title="Delete message"
              titleColor="loss"
              onPress={() => setStep('delete')}
            />
          )}
          {!isOwn && (
            <ListRow
              icon={Flag}
              iconColor="highlight"
              title="Report message"
              subtitle="Ask a moderator to look at it"
              onPress={() => setStep('report')}
            />
          )}
          {!isOwn && (
            <ListRow
              icon={Ban}
              iconColor="loss"
              title={`Block ${message?.author.displayName}`}
              subtitle="Hide their posts and chat"
              onPress={() => setStep('block')}
            />
          )}
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={step === 'delete'}
        title="Delete this message?"
        message="It disappears for everyone in the league."
        confirmLabel="Delete"
        onConfirm={() => runAndClose(onDelete)}
        onClose={handleClose}
      />
      <ReportSheet
        target={
          message && step === 'report'
            ? { kind: 'message', id: message.id }
            : null
        }
        onClose={handleClose}
      />
      <BlockPlayerSheet
        player={message && step === 'block' ? message.author : null}
        onClose={handleClose}
      />
    </>
  );
}
