import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../utils/formatCount';
import AppText from '../Text/AppText';
import ErrorText from '../Text/ErrorText';

export interface CharacterCounter {
  count: number;
  maxCount: number;
}

interface FieldFooterProps {
  /** Replaces `hint`. */
  error?: string;
  hint?: ReactNode;
  counter?: CharacterCounter;
}

export default function FieldFooter({
  error,
  hint,
  counter,
}: FieldFooterProps): ReactNode {
  if (!error && !hint && !counter) {
    return null;
  }
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        {error ? (
          <ErrorText message={error} />
        ) : (
          <AppText variant="caption">{hint}</AppText>
        )}
      </View>
      {counter && (
        <AppText
          variant="caption"
          color={counter.count > counter.maxCount ? 'loss' : 'foregroundSubtle'}
          isTabular
        >
          {formatInteger(counter.count)}/{formatInteger(counter.maxCount)}
        </AppText>
      )}
    </View>
  );
}
