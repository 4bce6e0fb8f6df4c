import ContactRound from 'lucide-react-native/icons/contact-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/Button/ActionButton';
import EmptyView from '../../components/Feedback/EmptyView';
import Notice from '../../components/Feedback/Notice';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import ListRow from '../../components/Layout/ListRow';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import LinkGuestForm from '../../components/Session/LinkGuestForm';
import SessionPlayerAvatar from '../../components/Session/SessionPlayerAvatar';
import Sheet from '../../components/Sheet/Sheet';
import AppText from '../../components/Text/AppText';
import NetText from '../../components/Text/NetText';
import type { ScreenProps } from '../../navigation/rootStack';
import type { Guest } from '../../store/api/generated/guests';
import type { League } from '../../store/api/generated/leagues';
import { useListGuestsQuery } from '../../store/api/guestEndpoints';
import { formatCount } from '../../utils/formatCount';

interface GuestRowProps {
  guest: Guest;
  league?: League;
  onLink(guest: Guest): void;
}

function GuestRow({ guest, league, onLink }: GuestRowProps): ReactNode {
  return (
    <ListRow
      left={<SessionPlayerAvatar player={guest} />}
      title={guest.displayName}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption">
            {formatCount(guest.sessionCount, 'session')}
          </AppText>
          {league && (
            <NetText
              variant="caption"
              net={guest.net}
              currency={league.currency}
            />
          )}
        </View>
      }
      actions={
        league?.isCommissioner && (
          <ActionButton
            label="Link"
            accessibilityLabel={`Link ${guest.displayName}`}
            variant="secondary"
            size="compact"
            onPress={() => onLink(guest)}
          />
        )
      }
    />
  );
}

export default function GuestsScreen({
  navigation,
  route,
}: ScreenProps<'Guests'>): ReactNode {
  const { leagueId } = route.params;
  const { data: league } = useLeague(leagueId);
  const query = useListGuestsQuery({ leagueId });
  const [guestToLink, setGuestToLink] = useState<Guest>();
  const handleCloseSheet = (): void => setGuestToLink(undefined);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Guests" subtitle={league?.name} />}
    >
      <LeagueQueryView
        query={query}
        errorTitle="Couldn’t load the guests"
        skeleton={
          <>
            <SkeletonBlock height={70} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {guests => (
          <PagedList
            isGrouped
            data={guests}
            keyExtractor={guest => guest.membershipId}
            renderItem={({ item }) => (
              <GuestRow guest={item} league={league} onLink={setGuestToLink} />
            )}
            onRefresh={query.refetch}
            header={
              guests.length > 0 && (
                <Notice message="When a guest joins the league, their results can be linked to the new member." />
              )
            }
            empty={
              <EmptyView
                icon={ContactRound}
                title="No guests yet"
                message="The commissioner can add anyone to a live session by name, no account needed."
                action={{
                  label: 'Go to Sessions',
                  onPress: () => navigation.navigate('Sessions', { leagueId }),
                }}
              />
            }
          />
        )}
      </LeagueQueryView>
      <Sheet
        isOpen={guestToLink !== undefined}
        title={guestToLink && `Who is ${guestToLink.displayName}?`}
        subtitle="The guest’s results move to the member you pick. This can’t be undone."
        onClose={handleCloseSheet}
      >
        {guestToLink && (
          <LinkGuestForm
            leagueId={leagueId}
            guest={guestToLink}
            onLinked={handleCloseSheet}
          />
        )}
      </Sheet>
    </ScreenLayout>
  );
}
