import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import IconButton from '../Button/IconButton';

/** Ends a sheet's first row. The negative margin aligns its icon with the content's edge. */
export default function SheetCloseButton({
  onPress,
}: {
  onPress(): void;
}): ReactNode {
  return (
    <IconButton
      icon={X}
      label="Close"
      variant="plain"
      color="foregroundMuted"
      className="-mr-3"
      onPress={onPress}
    />
  );
}
