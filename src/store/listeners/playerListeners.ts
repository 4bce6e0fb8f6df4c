import { matchEvent } from '../../realtime/realtimeActions';
import { FRIENDSHIP_TAGS } from '../api/friendEndpoints';
import { serverApi } from '../api/serverApi';
import type { StartListening } from '../createStore';

const { invalidateTags } = serverApi.util;

export function addPlayerListeners(startListening: StartListening): void {
  startListening({
    matcher: matchEvent('friendship.updated'),
    effect: (_action, { dispatch }) => {
      dispatch(invalidateTags([...FRIENDSHIP_TAGS]));
    },
  });

  startListening({
    matcher: matchEvent('badge.earned', 'session.locked'),
    effect: (_action, { dispatch }) => {
      dispatch(invalidateTags(['Badges', 'Profile']));
    },
  });
}
