import { channelSubscribed, matchEvent } from '../../realtime/realtimeActions';
import { applyChatEvent, type ChatEvent } from '../api/applyChatEvent';
import { chatEndpoints } from '../api/chatEndpoints';
import type { AppThunk, StartListening } from '../createStore';

const { endpoints, util } = chatEndpoints;

const isChatEvent = matchEvent(
  'message.created',
  'message.liked',
  'message.deleted',
);

function updateChatCache(event: ChatEvent): AppThunk {
  return (dispatch, getState) => {
    const { leagueId } =
      event.type === 'message.created' ? event.message : event;
    dispatch(
      util.updateQueryData('messagePages', { leagueId }, ({ pages }) =>
        applyChatEvent(pages, event),
      ),
    );

    // A response already on its way would overwrite the update.
    if (endpoints.messagePages.select({ leagueId })(getState()).isLoading) {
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
    actionCreator: channelSubscribed,
    effect: ({ payload: channel }, { dispatch }) => {
      const [kind, id] = channel.split(':');
      if (kind === 'league') {
        dispatch(util.invalidateTags([{ type: 'Messages', id }]));
      }
    },
  });
}
