import { matchEvent, matchSubscription } from '../../realtime/realtimeActions';
import { applyChatEvent, type ChatEvent } from '../api/applyChatEvent';
import { chatEndpoints } from '../api/chatEndpoints';
import type { AppThunk, StartListening } from '../createStore';

const { endpoints, util } = chatEndpoints;

const isChatEvent = matchEvent(
  'message.created',
  'message.liked',
  'message.deleted',
);
const isLeagueSubscription = matchSubscription('league');

function updateChatCache(event: ChatEvent): AppThunk {
  return (dispatch, getState) => {
    const { leagueId } =
      event.type === 'message.created' ? event.message : event;
    dispatch(
      util.updateQueryData('messagePages', { leagueId }, ({ pages }) =>
        applyChatEvent(pages, event),
      ),
    );

    // A running request would overwrite the update, and a failed one may have left no page to update.
    const query = endpoints.messagePages.select({ leagueId })(getState());
    if (query.isLoading || query.isError) {
      dispatch(util.invalidateTags([{ type: 'Messages', id: leagueId }]));
    } else if (event.type !== 'message.liked') {
      dispatch(util.invalidateTags([{ type: 'UnreadMessages', id: leagueId }]));
    }
  };
}

/** The user's own writes are applied from their replies too, since the socket may be down. */
function addReplyListeners(startListening: StartListening): void {
  startListening({
    matcher: endpoints.createMessage.matchFulfilled,
    effect: ({ payload: message }, { dispatch }) =>
      dispatch(updateChatCache({ type: 'message.created', message })),
  });

  startListening({
    matcher: endpoints.deleteMessage.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(
        updateChatCache({ type: 'message.deleted', ...meta.arg.originalArgs }),
      ),
  });

  startListening({
    matcher: endpoints.setMessageLike.matchFulfilled,
    effect: ({ meta }, { dispatch, extra: { credentials } }) => {
      const { leagueId, messageId, setLikeRequest } = meta.arg.originalArgs;
      if (credentials) {
        const like = {
          leagueId,
          messageId,
          userId: credentials.userId,
          ...setLikeRequest,
        };
        dispatch(updateChatCache({ type: 'message.liked', ...like }));
      }
    },
  });
}

export function addChatListeners(startListening: StartListening): void {
  addReplyListeners(startListening);

  startListening({
    matcher: isChatEvent,
    effect: ({ payload: event }, { dispatch }) =>
      dispatch(updateChatCache(event)),
  });

  startListening({
    matcher: isLeagueSubscription,
    effect: ({ payload: { id } }, { dispatch }) => {
      dispatch(util.invalidateTags([{ type: 'Messages', id }]));
    },
  });
}
