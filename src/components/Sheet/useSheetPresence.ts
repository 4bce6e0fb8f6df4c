import { useEffect, useState } from 'react';

export const SHEET_ANIMATION_MS = 240;

interface SheetPresence {
  /** Outlasts `isOpen` by the closing animation. */
  isMounted: boolean;
  /** A key that changes when the sheet reopens, even during that animation. */
  openCount: number;
}

export function useSheetPresence(isOpen: boolean): SheetPresence {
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

  return { isMounted: phase !== 'closed', openCount };
}
