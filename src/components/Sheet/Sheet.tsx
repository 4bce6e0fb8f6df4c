import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import SheetContent from './SheetContent';
import SheetPanel from './SheetPanel';
import { useSheetPresence } from './useSheetPresence';

export interface SheetProps {
  isOpen: boolean;
  /** Called on the close button, a drag down, a press outside the sheet, Android's back button and the screen's blur. */
  onClose(): void;
  title?: string;
  subtitle?: string;
  /** Set it to false when `onClose` may leave the sheet open. */
  canDragToClose?: boolean;
  /** Set it to false when the footer has a button that closes the sheet. */
  hasCloseButton?: boolean;
  /** Mounted each time the sheet opens, outside the screen's own contexts. */
  children: ReactNode;
}

export default function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  canDragToClose = true,
  hasCloseButton = true,
  children,
}: SheetProps): ReactNode {
  const navigation = useNavigation();
  const { isMounted, panelKey } = useSheetPresence(isOpen);

  // A link or an accepted challenge can open another screen, which the sheet would cover.
  useEffect(
    () =>
      isOpen ? navigation.addListener('blur', () => onClose()) : undefined,
    [isOpen, navigation, onClose],
  );

  // Runs before the portal mounts any content, so it never blurs an `autoFocus` field.
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) {
    return null;
  }

  return (
    <Portal>
      <SheetPanel
        key={panelKey}
        isOpen={isOpen}
        canDragToClose={canDragToClose}
        onClose={onClose}
      >
        <SheetContent
          isOpen={isOpen}
          title={title}
          subtitle={subtitle}
          onClose={hasCloseButton ? onClose : undefined}
        >
          {children}
        </SheetContent>
      </SheetPanel>
    </Portal>
  );
}
