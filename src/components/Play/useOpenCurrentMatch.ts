import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGetCurrentMatchQuery } from '../../store/api/matchEndpoints';

/** The screen that waited for the match, and the result of the previous match. */
const REPLACED_ROUTE_NAMES = ['SentChallenge', 'LiveMatch'];

/**
 * Opens the viewer's live match whenever they have a new one: after an accepted
 * challenge, the start of a mirror match or a restart of the app. No other code
 * navigates to a live match, so a match never opens twice.
 */
export function useOpenCurrentMatch(): void {
  const navigation = useNavigation();
  const matchId = useGetCurrentMatchQuery().data?.matchId;

  useEffect(() => {
    if (!matchId) {
      return;
    }
    navigation.dispatch(({ routes, index }) =>
      REPLACED_ROUTE_NAMES.includes(routes[index].name)
        ? StackActions.replace('LiveMatch', { matchId })
        : StackActions.push('LiveMatch', { matchId }),
    );
  }, [navigation, matchId]);
}
