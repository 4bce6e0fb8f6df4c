import { formatMoney } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import ActionButton from '../Button/ActionButton';
import Sheet from '../Sheet/Sheet';
import StartSessionForm from './StartSessionForm';

export function canStartSession(league: League): boolean {
  return league.isCommissioner && league.openSessionId === null;
}

export default function StartSessionButton({
  league,
}: {
  league: League;
}): ReactNode {
  const navigation = useNavigation();
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);

  const handleOpenSession = (sessionId: string): void => {
    setIsStartSheetOpen(false);
    navigation.navigate('LiveSession', { sessionId });
  };

  return (
    <>
      <ActionButton
        label="Start session"
        icon={Play}
        onPress={() => setIsStartSheetOpen(true)}
      />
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
