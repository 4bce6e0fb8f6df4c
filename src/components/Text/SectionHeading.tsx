import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Usually a `LinkButton` or a caption. */
  right?: ReactNode;
  className?: string;
}

export default function SectionHeading({
  title,
  right,
  className,
}: SectionHeadingProps): ReactNode {
  return (
    <View
      className={clsx(
        'mt-2 flex-row items-center justify-between gap-3',
        className,
      )}
    >
      <AppText variant="heading" role="heading" className="shrink">
        {title}
      </AppText>
      {/* The negative margin keeps a 44 pt link from making the heading taller. */}
      <View className="-my-3">{right}</View>
    </View>
  );
}
