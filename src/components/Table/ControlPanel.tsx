import type { ReactNode } from 'react';
import { View } from 'react-native';
import TableLabel from './TableLabel';

interface ControlPanelProps {
  /** Shown when there is no `sizePicker`. */
  status: string;
  sizePicker?: ReactNode;
  /** The three `BetButton`s. */
  children: ReactNode;
}

/** Keeps one height in every state, so that the felt above it never resizes. */
export default function ControlPanel({
  status,
  sizePicker,
  children,
}: ControlPanelProps): ReactNode {
  return (
    <View className="px-5">
      <View className="h-[90px] justify-center">
        {sizePicker ?? (
          <TableLabel
            color="foregroundMuted"
            numberOfLines={2}
            className="text-center"
          >
            {status}
          </TableLabel>
        )}
      </View>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}
