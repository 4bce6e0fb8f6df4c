import { Portal } from '@gorhom/portal';
import { useContext, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { artworkShadows } from '../../theme/artwork';
import { spacing } from '../../theme/metrics';
import { FooterHostContext } from './FooterHostContext';

/** Keeps a sheet's buttons at its bottom while the rest scrolls. Render one anywhere in a `Sheet`. */
export default function SheetFooter({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const hostName = useContext(FooterHostContext);
  const safeArea = useSafeAreaInsets();
  // The host renders its portals as a list.
  const key = useId();

  return (
    <Portal hostName={hostName}>
      <View
        key={key}
        className="mt-3 gap-3 bg-heroEnd px-5 pt-1"
        style={{
          paddingBottom: safeArea.bottom + spacing.cardPadding,
          boxShadow: artworkShadows.sheetFooter,
        }}
      >
        {children}
      </View>
    </Portal>
  );
}
