import { useNavigation } from '@react-navigation/native';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Crown from 'lucide-react-native/icons/crown';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import InviteSheet from '../Invite/InviteSheet';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import SectionHeading from '../Text/SectionHeading';
import ReplaceCodeRow from './ReplaceCodeRow';

/** The settings about who is in the league. */
export default function PlayerSettings({
  league,
}: {
  league: League;
}): ReactNode {
  const navigation = useNavigation();
  const [isInviting, setIsInviting] = useState(false);
  const { id: leagueId, isCommissioner } = league;

  return (
    <>
      <SectionHeading title="Players" />
      <ListGroup>
        <ListRow
          icon={QrCode}
          title="Invite players"
          subtitle={
            <AppText
              weight="bold"
              color="highlight"
              className="tracking-[1.5px]"
            >
              {league.inviteCode}
            </AppText>
          }
          onPress={() => setIsInviting(true)}
        />
        {isCommissioner && <ReplaceCodeRow league={league} />}
        <ListRow
          hasChevron
          icon={Users}
          title="Members"
          right={
            <AppText color="foregroundMuted">{league.memberCount}</AppText>
          }
          onPress={() => navigation.navigate('LeagueMembers', { leagueId })}
        />
        <ListRow
          icon={ContactRound}
          title="Guests"
          onPress={() => navigation.navigate('Guests', { leagueId })}
        />
        {isCommissioner && league.memberCount > 1 && (
          <ListRow
            icon={Crown}
            title="Hand over the league"
            onPress={() => navigation.navigate('HandOverLeague', { leagueId })}
          />
        )}
      </ListGroup>
      <InviteSheet
        league={league}
        isOpen={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </>
  );
}
