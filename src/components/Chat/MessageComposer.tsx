import { MAX_MESSAGE_LENGTH } from '@homefelt/domain';
import clsx from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { colors } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../../theme/metrics';
import { formatInteger } from '../../utils/formatCount';
import IconButton from '../Button/IconButton';
import FieldFooter from '../Input/FieldFooter';
import DiscardGuard from '../Sheet/DiscardGuard';

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;
const TOO_LONG_MESSAGE = `Use up to ${formatInteger(MAX_MESSAGE_LENGTH)} characters.`;
/** Extends the input's touch target over its frame's padding and border. */
const INPUT_HIT_SLOP = { top: 7, bottom: 7 };

interface MessageComposerProps {
  onSend(text: string): void;
}

export default function MessageComposer({
  onSend,
}: MessageComposerProps): ReactNode {
  const [text, setText] = useState('');
  const hasLargeText = useHasLargeText();
  const characterCount = [...text.trim()].length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  const handleSend = (): void => {
    onSend(text.trim());
    setText('');
  };

  return (
    <View className="gap-1.5">
      {characterCount >= COUNTER_THRESHOLD && (
        <FieldFooter
          error={isTooLong ? TOO_LONG_MESSAGE : undefined}
          counter={{ count: characterCount, maxCount: MAX_MESSAGE_LENGTH }}
        />
      )}
      <View className="flex-row items-end gap-2.5">
        <View
          className={clsx(
            'flex-1 rounded-[22px] border bg-card py-1.5',
            isTooLong ? 'border-loss' : 'border-outline',
          )}
        >
          <TextInput
            multiline
            aria-label="Message"
            placeholder={hasLargeText ? 'Message' : 'Message the table'}
            hitSlop={INPUT_HIT_SLOP}
            placeholderTextColor={colors.foregroundSubtle}
            selectionColor={colors.brandText}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={characterCount === 0 || isTooLong}
          onPress={handleSend}
        />
      </View>
      <DiscardGuard hasUnsavedChanges={characterCount > 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 30,
    maxHeight: 112,
    paddingHorizontal: 16,
    paddingVertical: 5,
    color: colors.foreground,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
