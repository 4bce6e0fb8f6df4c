import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services/ServicesContext';
import { showInfoToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import TextField from '../Input/TextField';
import ScreenScrollView from '../Layout/ScreenScrollView';
import StepLayout from './StepLayout';

interface PasteStepProps {
  text: string;
  onChangeText(text: string): void;
  onContinue(): void;
  onBack(): void;
}

export default function PasteStep({
  text,
  onChangeText,
  onContinue,
  onBack,
}: PasteStepProps): ReactNode {
  const { clipboard } = useServices();
  const isOffline = useIsOffline();
  const isEmpty = text.trim() === '';

  const handlePaste = async (): Promise<void> => {
    const copiedText = await clipboard.getText().catch(() => '');
    if (copiedText.trim() === '') {
      showInfoToast('Nothing to paste. Copy the cells first.');
      return;
    }
    onChangeText(copiedText);
  };

  return (
    <StepLayout
      title="Paste cells"
      onBack={onBack}
      footer={
        <>
          <ConnectionHint action="Importing" />
          {isEmpty ? (
            <ActionButton
              label="Paste"
              icon={ClipboardPaste}
              onPress={handlePaste}
            />
          ) : (
            <ActionButton
              label="Preview"
              isDisabled={isOffline}
              onPress={onContinue}
            />
          )}
        </>
      }
    >
      <ScreenScrollView>
        <TextField
          label="Cells from your sheet"
          placeholder="Your copied cells go here"
          hint={
            isEmpty
              ? 'In Sheets, Excel or Numbers, select the table with its header row and copy it.'
              : 'The columns don’t have to line up here. The preview shows how they’re read.'
          }
          value={text}
          onChangeText={onChangeText}
          multiline
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          style={styles.input}
        />
      </ScreenScrollView>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
