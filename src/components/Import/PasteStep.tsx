import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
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
  const isOffline = useIsOffline();
  const isEmpty = text.trim() === '';

  return (
    <StepLayout
      title="Paste cells"
      onBack={onBack}
      footer={
        <>
          <ConnectionHint action="Importing" />
          <ActionButton
            label="Preview"
            isDisabled={isOffline || isEmpty}
            onPress={onContinue}
          />
        </>
      }
    >
      <ScreenScrollView>
        <TextField
          label="Cells from your sheet"
          placeholder="Touch and hold here, then tap Paste"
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
