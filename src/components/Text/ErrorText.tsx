import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

interface ErrorTextProps {
  message?: string;
  className?: string;
}

export default function ErrorText({
  message,
  className,
}: ErrorTextProps): ReactNode {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <AppText variant="caption" color="loss" role="alert" className={className}>
      {message}
    </AppText>
  );
}
