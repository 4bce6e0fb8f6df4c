import { screen } from '@testing-library/react-native';
import PlayHubScreen from '../../../src/screens/Play/PlayHubScreen';
import { createFriendRecord } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function createServer() {
  return new FakeServer()
    .reply('GET /me/mirror', {
      handsTrained: 912,
      tier: 'Gold',
      situations: {},
    })
    .reply('GET /head2head', [
      createFriendRecord('Maya', {
        isOnline: true,
        real: { winCount: 18, lossCount: 11 },
      }),
      createFriendRecord('Theo', { mirror: { winCount: 9, lossCount: 12 } }),
    ]);
}

it.each(['1 friend online', 'Gold · 912 hands', '27–23 lifetime'])(
  'shows the summary "%s"',
  async summary => {
    await renderScreen(PlayHubScreen, { server: createServer() });

    expect(await screen.findByText(summary)).toBeOnTheScreen();
  },
);

it.each([
  [/^Challenge friend/, 'ChallengeFriend'],
  [/^Mirror Match/, 'Mirror'],
  [/^Head2Head/, 'Head2Head'],
  [/^Build-a-Bot/, 'SavedBots'],
  [/^Anti-Mirror/, 'AntiMirror'],
])('leads from %s to the %s screen', async (buttonName, routeName) => {
  const { navigations } = await renderScreen(PlayHubScreen, {
    server: createServer(),
  });

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name: routeName }]);
});

it('describes a style bot before the match', async () => {
  await renderScreen(PlayHubScreen, { server: createServer() });

  await pressButton(/^The Rock/);

  expect(
    await screen.findByText('Waits for a big hand. When it bets, believe it.'),
  ).toBeOnTheScreen();
});

it('starts a training match without a connection', async () => {
  const { navigations } = await renderScreen(PlayHubScreen, {
    server: createServer().setReachable(false),
  });

  await pressButton(/^The Shark/);
  await pressButton('Deal me in');

  expect(navigations).toEqual([
    {
      name: 'TrainingMatch',
      params: { opponent: { kind: 'style', styleId: 'shark' } },
    },
  ]);
});

it('says offline that challenges and mirror matches need a connection', async () => {
  await renderScreen(PlayHubScreen, {
    server: createServer().setReachable(false),
  });

  expect(await screen.findAllByText('Needs a connection')).toHaveLength(2);
});

it('says that the stats failed to load', async () => {
  await renderScreen(PlayHubScreen, {
    server: createServer().refuse('GET /head2head', 500, 'Try again.'),
  });

  expect(
    await screen.findByText('Couldn’t load your latest stats.'),
  ).toBeOnTheScreen();
});
