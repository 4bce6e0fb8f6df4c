import { generatedApi, type SavedBot } from './generated/bots';

const { updateQueryData } = generatedApi.util;

/** The server lists the newest bot first. */
function upsertBot(bots: SavedBot[], savedBot: SavedBot): SavedBot[] {
  return bots.some(({ id }) => id === savedBot.id)
    ? bots.map(bot => (bot.id === savedBot.id ? savedBot : bot))
    : [savedBot, ...bots];
}

// A write updates the cached list at once: until the refetch ends, Edit and Play would use the old dials.
export const botEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    listBots: { providesTags: ['Bots'] },
    saveBot: {
      invalidatesTags: ['Bots'],
      async onQueryStarted(_args, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          dispatch(
            updateQueryData('listBots', undefined, bots =>
              upsertBot(bots, response.data),
            ),
          );
        }
      },
    },
    deleteBot: {
      invalidatesTags: ['Bots'],
      async onQueryStarted({ botId }, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          dispatch(
            updateQueryData('listBots', undefined, bots =>
              bots.filter(({ id }) => id !== botId),
            ),
          );
        }
      },
    },
  },
});

export const { useDeleteBotMutation, useListBotsQuery, useSaveBotMutation } =
  botEndpoints;
