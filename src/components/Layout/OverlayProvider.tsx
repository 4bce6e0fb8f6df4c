import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import ToastHost from '../Feedback/ToastHost';

/** Draws sheets, then toasts, above `children`. Sheets see only the contexts above this provider. */
export default function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <PortalProvider>{children}</PortalProvider>
      <ToastHost />
    </>
  );
}
