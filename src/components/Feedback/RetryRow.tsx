import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import LinkButton from '../Button/LinkButton';
import AppText from '../Text/AppText';

interface RetryRowProps {
  message: string;
  onRetry(): void;
}

/** A one-line error, for data that is a small part of its screen. */
export default function RetryRow({
  message,
  onRetry,
}: RetryRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-loss/10 px-3.5">
      <TriangleAlert size={16} color={colors.loss} />
      <AppText variant="caption" color="foreground" className="flex-1 py-2">
        {message}
      </AppText>
      <LinkButton label="Retry" onPress={onRetry} />
    </View>
  );
}
