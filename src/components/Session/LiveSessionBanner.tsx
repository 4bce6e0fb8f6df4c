import { formatMoney } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo, useState, type ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import ActionButton from '../Button/ActionButton';
import Sheet from '../Sheet/Sheet';
import OpenSessionCard from './OpenSessionCard';
import RefusedWriteList from './RefusedWriteList';
import StartSessionForm from './StartSessionForm';

/** The league's open session, or the commissioner's button that starts one. */
function LiveSessionBanner({ league }: { league: League }): ReactNode {
  const navigation = useNavigation();
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  const { openSessionId } = league;

  const handleOpenSession = (sessionId: string): void => {
    setIsStartSheetOpen(false);
    navigation.navigate('LiveSession', { sessionId });
  };

  return (
    <>
      <RefusedWriteList scopeId={league.id} currency={league.currency} />
      {openSessionId !== null && (
        <OpenSessionCard
          sessionId={openSessionId}
          onPress={() => handleOpenSession(openSessionId)}
        />
      )}
      {openSessionId === null && league.isCommissioner && (
        <ActionButton
          label="Start session"
          icon={Play}
          onPress={() => setIsStartSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isStartSheetOpen}
        title="Start a session"
        subtitle={`Everyone you pick buys in for ${formatMoney(league.buyIn, league.currency)}.`}
        onClose={() => setIsStartSheetOpen(false)}
      >
        <StartSessionForm leagueId={league.id} onStarted={handleOpenSession} />
      </Sheet>
    </>
  );
}

export default memo(LiveSessionBanner);
