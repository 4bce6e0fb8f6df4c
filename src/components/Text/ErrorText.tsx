import type { ReactNode } from 'react';
import AppText from './AppText';

interface ErrorTextProps {
  message?: string;
  className?: string;
}

export default function ErrorText({
  message,
  className,
}: ErrorTextProps): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color="loss"
      role="alert"
      aria-live="polite"
      className={className}
    >
      {message}
    </AppText>
  );
}
