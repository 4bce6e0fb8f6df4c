import { act, screen } from '@testing-library/react-native';
import SavedBotsScreen from '../../../src/screens/Play/SavedBotsScreen';
import { botEndpoints } from '../../../src/store/api/botEndpoints';
import { SAVED_BOT } from '../../fixtures/bots';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function renderBots(bots = [SAVED_BOT]) {
  const server = new FakeServer().reply('GET /bots', bots);
  return renderScreen(SavedBotsScreen, { server });
}

it('lists a bot with its difficulty', async () => {
  await renderBots();

  expect(
    await screen.findByLabelText(/Uncle Ray, difficulty 7 of 10/),
  ).toBeOnTheScreen();
});

it('opens a bot in the editor', async () => {
  const { navigations } = await renderBots();

  await pressButton('Edit Uncle Ray');

  expect(navigations).toEqual([
    { name: 'BuildBot', params: { bot: SAVED_BOT } },
  ]);
});

it('starts a match against a saved bot while offline', async () => {
  const { server, navigations } = await renderBots();
  await screen.findByText('Uncle Ray');
  await act(async () => server.setReachable(false));

  await pressButton('Play Uncle Ray');

  const opponent = {
    kind: 'custom',
    name: 'Uncle Ray',
    dials: SAVED_BOT.dials,
  };
  expect(navigations).toEqual([
    { name: 'TrainingMatch', params: { opponent } },
  ]);
});

describe('before the list is fetched again', () => {
  const { deleteBot, saveBot } = botEndpoints.endpoints;

  it.each([
    {
      change: 'an edited bot',
      botId: SAVED_BOT.id,
      expectedNames: ['Aunt May'],
    },
    {
      change: 'a new bot first',
      botId: 'bot-2',
      expectedNames: ['Aunt May', 'Uncle Ray'],
    },
  ])('lists $change', async ({ botId, expectedNames }) => {
    const { server, store } = await renderBots();
    await screen.findByText('Uncle Ray');
    const bot = { ...SAVED_BOT, id: botId, name: 'Aunt May' };
    server.hold('GET /bots').reply(`PUT /bots/${botId}`, bot);

    await act(
      async () =>
        void store.dispatch(saveBot.initiate({ botId, saveBotRequest: bot })),
    );

    await screen.findByText('Aunt May');
    const names = screen
      .getAllByText(/^(Aunt|Uncle)/)
      .map(name => name.props.children);
    expect(names).toEqual(expectedNames);
  });

  it('removes a deleted bot', async () => {
    const { server, store } = await renderBots();
    await screen.findByText('Uncle Ray');
    server.hold('GET /bots').reply(`DELETE /bots/${SAVED_BOT.id}`);

    await act(
      async () =>
        void store.dispatch(deleteBot.initiate({ botId: SAVED_BOT.id })),
    );

    expect(await screen.findByText('No bots yet')).toBeOnTheScreen();
  });
});

it('offers to build the first bot', async () => {
  const { navigations } = await renderBots([]);
  await screen.findByText('No bots yet');

  await pressButton('Build a bot');

  expect(navigations).toEqual([{ name: 'BuildBot' }]);
});

it('shows a skeleton while the bots load', async () => {
  await renderScreen(SavedBotsScreen, {
    server: new FakeServer().hold('GET /bots'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the bots on a retry', async () => {
  const server = new FakeServer().refuse('GET /bots', 500, 'Try again.');
  await renderScreen(SavedBotsScreen, { server });
  await screen.findByText('Couldn’t load your bots');
  server.reply('GET /bots', [SAVED_BOT]);

  await pressButton('Retry');

  expect(await screen.findByText('Uncle Ray')).toBeOnTheScreen();
});
