import type { ReactNode } from 'react';
import IncomingChallengeSheet from './IncomingChallengeSheet';
import { useOpenCurrentMatch } from './useOpenCurrentMatch';

/** Mounted once beside the navigator, so that challenges and live matches reach every screen. */
export default function ChallengeOverlay(): ReactNode {
  useOpenCurrentMatch();
  return <IncomingChallengeSheet />;
}
