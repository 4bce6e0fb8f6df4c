import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../Text/AppText';

interface QuotedTextProps {
  label: string;
  text: string;
}

export default function QuotedText({
  label,
  text,
}: QuotedTextProps): ReactNode {
  return (
    <View
      accessible
      className="gap-0.5 rounded-field bg-cardRaised px-3.5 py-3"
    >
      <AppText variant="caption" weight="semibold">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}
