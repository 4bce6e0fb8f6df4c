import { useEffect, useId, useState } from 'react';

export const SHEET_ANIMATION_MS = 240;

interface SheetPresence {
  /** Outlasts `isOpen` by the closing animation. */
  isMounted: boolean;
  /** Differs between sheets, which are siblings in the portal host, and between openings. */
  panelKey: string;
}

export function useSheetPresence(isOpen: boolean): SheetPresence {
  const sheetId = useId();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isOpen && phase === 'open') {
    setPhase('closing');
  }

  // A timer, because the library skips its callback when an animation is interrupted.
  useEffect(() => {
    if (phase !== 'closing') {
      return;
    }
    const timer = setTimeout(() => setPhase('closed'), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return { isMounted: phase !== 'closed', panelKey: `${sheetId}-${openCount}` };
}
