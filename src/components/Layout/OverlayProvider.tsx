import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ToastHost from '../Feedback/ToastHost';
import { RegisterSheetContext } from '../Sheet/RegisterSheetContext';

/** Draws sheets, then toasts, above `children`. Sheets see only the contexts above this provider. */
export default function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View
          className="flex-1"
          collapsable={false}
          // Android ignores a sheet's `aria-modal`, so TalkBack would reach the screen behind it.
          importantForAccessibility={
            openSheetCount > 0 ? 'no-hide-descendants' : 'auto'
          }
        >
          {children}
        </View>
      </PortalProvider>
      <ToastHost />
    </RegisterSheetContext>
  );
}
