import { MAX_BAD_BEAT_LENGTH } from '@homefelt/domain';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import ComposeBadBeatScreen from '../../../src/screens/Feed/ComposeBadBeatScreen';
import { SESSION_LINK } from '../../fixtures/community';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const POST_ROUTE = 'POST /feed/bad-beats';
const SESSIONS_ROUTE = 'GET /feed/linkable-sessions';

async function typeStory(story = 'Aces cracked.') {
  await fireEventAsync.changeText(
    screen.getByLabelText('What happened?'),
    story,
  );
}

it('sends the story', async () => {
  const { server } = await renderScreen(ComposeBadBeatScreen);
  await typeStory('Set over set.');

  await pressButton('Post to feed');

  expect(server.getRequests(POST_ROUTE)).toMatchObject([
    { body: { body: 'Set over set.' } },
  ]);
});

it('goes back after posting', async () => {
  const server = new FakeServer().reply(POST_ROUTE);
  const { hasGoneBack } = await renderScreen(ComposeBadBeatScreen, { server });
  await typeStory();

  await pressButton('Post to feed');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('sends the linked session', async () => {
  const server = new FakeServer()
    .hold(POST_ROUTE)
    .reply(SESSIONS_ROUTE, [SESSION_LINK]);
  await renderScreen(ComposeBadBeatScreen, { server });
  await typeStory();
  await pressButton(/^Link a session/);
  await fireEventAsync.press(await screen.findByRole('radio'));

  await pressButton('Post to feed');

  expect(server.getRequests(POST_ROUTE)).toMatchObject([
    { body: { sessionId: SESSION_LINK.id } },
  ]);
});

it('says when there is no session to link', async () => {
  await renderScreen(ComposeBadBeatScreen, {
    server: new FakeServer().reply(SESSIONS_ROUTE, []),
  });

  await pressButton(/^Link a session/);

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it.each([
  ['Tell the story first.', '   '],
  ['Use at most 500 characters.', 'a'.repeat(MAX_BAD_BEAT_LENGTH + 1)],
])('refuses an invalid story with "%s"', async (expectedMessage, story) => {
  await renderScreen(ComposeBadBeatScreen);
  await typeStory(story);

  await pressButton('Post to feed');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('disables the button while posting', async () => {
  await renderScreen(ComposeBadBeatScreen, {
    server: new FakeServer().hold(POST_ROUTE),
  });
  await typeStory();

  await pressButton('Post to feed');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Post to feed' })).toBeDisabled(),
  );
});

it('keeps the story when the server refuses it', async () => {
  const server = new FakeServer().refuse(
    POST_ROUTE,
    404,
    'That session is gone.',
  );
  await renderScreen(ComposeBadBeatScreen, { server });
  await typeStory('Set over set.');

  await pressButton('Post to feed');

  expect(await screen.findByText('That session is gone.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(
    'Set over set.',
  );
});

it('retries with the same id', async () => {
  const server = new FakeServer().refuse(POST_ROUTE, 500, 'Try again.');
  await renderScreen(ComposeBadBeatScreen, { server });
  await typeStory();
  await pressButton('Post to feed');
  await screen.findByText('Try again.');

  await pressButton('Post to feed');

  const [firstRequest, secondRequest] = server.getRequests(POST_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

describe('a story edited after a failure', () => {
  async function postEditedStory() {
    const server = new FakeServer().refuse(POST_ROUTE, 500, 'Try again.');
    await renderScreen(ComposeBadBeatScreen, { server });
    await typeStory();
    await pressButton('Post to feed');
    await screen.findByText('Try again.');
    await typeStory('Aces cracked twice.');
    await pressButton('Post to feed');
    const postIds = server.getRequests(POST_ROUTE).map(({ body }) => body.id);
    return { server, postIds };
  }

  it('is sent with a new id', async () => {
    const { postIds } = await postEditedStory();

    expect(new Set(postIds).size).toBe(2);
  });

  it('deletes the earlier attempt', async () => {
    const { server, postIds } = await postEditedStory();

    expect(server.getRequests(`DELETE /feed/posts/${postIds[0]}`)).toHaveLength(
      1,
    );
  });
});

it('says that posting needs a connection', async () => {
  const { services } = await renderScreen(ComposeBadBeatScreen);

  await act(async () => services.connectivity.emit(false));

  expect(
    await screen.findByText('Posting needs a connection.'),
  ).toBeOnTheScreen();
});

it('asks before discarding a story', async () => {
  await renderScreen(ComposeBadBeatScreen);
  await typeStory();

  await pressButton('Back');

  expect(
    await screen.findByText('Your story won’t be posted.'),
  ).toBeOnTheScreen();
});
