import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../Text/AppText';

interface CenteredMessageProps {
  artwork: ReactNode;
  title: string;
  message?: string;
  messageClassName?: string;
  isCompact?: boolean;
  children?: ReactNode;
}

export default function CenteredMessage({
  artwork,
  title,
  message,
  messageClassName,
  isCompact = false,
  children,
}: CenteredMessageProps): ReactNode {
  return (
    <View
      className={clsx(
        'grow items-center justify-center',
        isCompact ? 'gap-3 py-2' : 'gap-4 py-6',
      )}
    >
      {artwork}
      <View className="max-w-[324px] gap-1">
        <AppText
          variant={isCompact ? 'heading' : 'cardTitle'}
          role="heading"
          className="text-center"
        >
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="foregroundMuted"
            className={clsx('text-center', messageClassName)}
          >
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
