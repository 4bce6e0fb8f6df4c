import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import OpenSessionCard from './OpenSessionCard';
import RefusedWriteList from './RefusedWriteList';

/** The league's open session, and the refused writes of any of its sessions. */
function LiveSessionBanner({ league }: { league: League }): ReactNode {
  const navigation = useNavigation();
  const { openSessionId: sessionId } = league;

  return (
    <>
      <RefusedWriteList scopeId={league.id} currency={league.currency} />
      {sessionId !== null && (
        <OpenSessionCard
          sessionId={sessionId}
          onPress={() => navigation.navigate('LiveSession', { sessionId })}
        />
      )}
    </>
  );
}

export default memo(LiveSessionBanner);
