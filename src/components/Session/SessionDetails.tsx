import { formatNet } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { SessionSummary } from '../../store/api/generated/sessions';
import { formatCount } from '../../utils/formatCount';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import { formatSessionDuration } from './sessionText';

/** Beside a longer net, the details do not fit on one line. */
const MAX_SHORT_NET_LENGTH = 8;

export default function SessionDetails({
  session,
}: {
  session: SessionSummary;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const details = [
    formatCount(session.playerCount, 'player'),
    formatSessionDuration(session),
    session.isImported && 'Imported',
  ].filter(Boolean);
  const netLength = formatNet(session.viewerNet ?? 0, session.currency).length;
  const canWrap = isNarrow || netLength > MAX_SHORT_NET_LENGTH;

  // `DetailLine` mounts three views per detail, which slows the list's first frame.
  return canWrap ? (
    <DetailLine details={details} />
  ) : (
    <AppText variant="caption">{details.join(' · ')}</AppText>
  );
}
