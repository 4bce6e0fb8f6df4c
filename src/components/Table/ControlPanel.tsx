import type { ReactNode } from 'react';
import { View } from 'react-native';
import BetButton from './BetButton';
import TableLabel from './TableLabel';

const DISABLED_BUTTONS = (
  <>
    <BetButton kind="fold" label="Fold" />
    <BetButton kind="call" label="Check" />
    <BetButton kind="raise" label="Bet" />
  </>
);

interface ControlPanelProps {
  /** Above the buttons: a status sentence or a control. */
  header: ReactNode;
  /** The three `BetButton`s. */
  children?: ReactNode;
}

/** Keeps one height in every state, so that the felt above it never resizes. */
export default function ControlPanel({
  header,
  children = DISABLED_BUTTONS,
}: ControlPanelProps): ReactNode {
  return (
    <View className="px-5">
      <View className="h-[90px] justify-center">
        {typeof header === 'string' ? (
          <TableLabel
            color="foregroundMuted"
            numberOfLines={2}
            className="text-center"
          >
            {header}
          </TableLabel>
        ) : (
          header
        )}
      </View>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}
