import { act, screen } from '@testing-library/react-native';
import MirrorScreen from '../../../src/screens/Play/MirrorScreen';
import {
  createFriendMirror,
  createOwnMirror,
  createRundown,
} from '../../fixtures/bots';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function createMirrorServer() {
  return new FakeServer()
    .reply('GET /me/mirror', createOwnMirror())
    .reply('GET /me/rundowns', { today: createRundown(), upcoming: null })
    .reply('GET /mirrors', [createFriendMirror()]);
}

function renderMirror(server = createMirrorServer()) {
  return renderScreen(MirrorScreen, { server });
}

it.each([
  [912, 'Gold mirror', '588 more hands to Platinum'],
  [199, 'Bronze mirror', '1 more hand to Silver'],
  [7000, 'Fire mirror', /Top tier/],
])(
  'shows %i hands as a %s with its progress',
  async (handsTrained, expectedTitle, expectedProgress) => {
    await renderMirror(
      createMirrorServer().reply(
        'GET /me/mirror',
        createOwnMirror({ handsTrained }),
      ),
    );

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  },
);

it('shows today’s rundown', async () => {
  await renderMirror();

  expect(await screen.findByLabelText('Record: 2–1')).toBeOnTheScreen();
});

it.each([
  [/No matches to report/, null],
  [/3 new matches\. Results at 9 AM/, createRundown()],
])('says %s on a day without a rundown', async (expectedText, upcoming) => {
  await renderMirror(
    createMirrorServer().reply('GET /me/rundowns', { today: null, upcoming }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('counts the matches played since today’s rundown', async () => {
  await renderMirror(
    createMirrorServer().reply('GET /me/rundowns', {
      today: createRundown(),
      upcoming: createRundown(),
    }),
  );

  expect(
    await screen.findByText('Your next rundown has 3 new matches.'),
  ).toBeOnTheScreen();
});

it('shows the user’s tendencies by street', async () => {
  await renderMirror();

  expect(
    await screen.findByLabelText(
      'River, 25 decisions, Fold 72%, Check or call 28%',
    ),
  ).toBeOnTheScreen();
});

it('offers training for an untrained mirror', async () => {
  const mirror = createOwnMirror({
    handsTrained: 0,
    foldCount: 0,
    callCount: 0,
  });
  const { navigations } = await renderMirror(
    createMirrorServer().reply('GET /me/mirror', mirror),
  );

  await pressButton('Start training');

  expect(navigations).toMatchObject([{ name: 'TrainingMatch' }]);
});

it('starts a match against a friend’s mirror', async () => {
  const { server } = await renderMirror(
    createMirrorServer().hold('POST /mirror-matches'),
  );

  await pressButton('Play Maya’s mirror');

  expect(server.getRequests('POST /mirror-matches')).toMatchObject([
    { body: { ownerId: 'maya' } },
  ]);
});

it('opens the profile of a mirror’s owner', async () => {
  const { navigations } = await renderMirror();

  await pressButton(/Diamond · 4,120 hands/);

  expect(navigations).toEqual([
    { name: 'PlayerProfile', params: { userId: 'maya' } },
  ]);
});

it('reveals the mirrors after the first four on request', async () => {
  const mirrors = ['Ann', 'Bob', 'Cy', 'Dee', 'Eve'].map(name =>
    createFriendMirror(name),
  );
  await renderMirror(createMirrorServer().reply('GET /mirrors', mirrors));

  await pressButton('Show more');

  expect(screen.getByText('Eve')).toBeOnTheScreen();
});

it('offers to add friends when there are none', async () => {
  const { navigations } = await renderMirror(
    createMirrorServer().reply('GET /mirrors', []),
  );

  await pressButton('Add friends');

  expect(navigations).toEqual([{ name: 'Friends' }]);
});

it('says that mirror play needs a connection', async () => {
  const { services } = await renderMirror();
  await screen.findByText('Maya');

  await act(async () => services.connectivity.emit(false));

  expect(
    screen.getByText('Playing a mirror needs a connection.'),
  ).toBeOnTheScreen();
});

it('shows a skeleton while the mirror loads', async () => {
  await renderMirror(createMirrorServer().hold('GET /me/mirror'));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it.each([
  ['GET /me/mirror', 'Couldn’t load your mirror'],
  ['GET /me/rundowns', 'Couldn’t load today’s rundown.'],
  ['GET /mirrors', 'Couldn’t load friends’ mirrors.'],
])('names the failure of %s', async (route, expectedTitle) => {
  await renderMirror(createMirrorServer().refuse(route, 500, 'Try again.'));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
