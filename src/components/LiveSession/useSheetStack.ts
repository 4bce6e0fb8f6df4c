import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Entry } from '../../store/api/generated/entries';
import type { LiveSession } from '../../store/ledger/liveSession';

export type SessionSheet =
  | { kind: 'addPlayer' | 'end' | 'balance' }
  | { kind: 'player' | 'buyIn' | 'cashOut'; membershipId: string }
  | { kind: 'editEntry' | 'deleteEntry'; entry: Entry };

/** Only the top sheet is open; closing it reopens the one that it came from. */
export interface SheetStack {
  topSheet?: SessionSheet;
  pushSheet(sheet: SessionSheet): void;
  replaceSheet(sheet: SessionSheet): void;
  popSheet(): void;
}

export interface SessionSheetProps {
  session: LiveSession;
  sheets: SheetStack;
}

export function useSheetStack(): SheetStack {
  const [stack, setStack] = useState<SessionSheet[]>([]);
  const isFocused = useIsFocused();
  // Closing only the top sheet would open the one below it over the next screen.
  if (!isFocused && stack.length > 0) {
    setStack([]);
  }

  // Each update is idempotent, so a double tap applies once.
  const pushSheet = useCallback(
    (sheet: SessionSheet) =>
      setStack(sheets => [
        ...sheets.filter(({ kind }) => kind !== sheet.kind),
        sheet,
      ]),
    [],
  );

  return {
    topSheet: stack.at(-1),
    pushSheet,
    replaceSheet: sheet => setStack([...stack.slice(0, -1), sheet]),
    popSheet: () => setStack(stack.slice(0, -1)),
  };
}
