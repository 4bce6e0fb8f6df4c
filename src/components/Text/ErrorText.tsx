import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

interface ErrorTextProps {
  message?: string;
  className?: string;
}

export default function ErrorText({
  message,
  className,
}: ErrorTextProps): ReactNode {
  // iOS has no live regions, so VoiceOver would not read a new error.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText variant="caption" color="loss" role="alert" className={className}>
      {message}
    </AppText>
  );
}
