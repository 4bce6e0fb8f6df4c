import { act, fireEventAsync, screen } from '@testing-library/react-native';
import FeedScreen from '../../../src/screens/Feed/FeedScreen';
import type { FeedItem } from '../../../src/store/api/generated/feed';
import { MINUTE_MS } from '../../../src/utils/formatTime';
import {
  createAchievementPost,
  createBadBeatPost,
  createBigWinPost,
  createRecapPost,
  createSinglePage,
  SESSION_LINK,
} from '../../fixtures/community';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function renderFeed(...posts: FeedItem[]) {
  const server = new FakeServer().reply(
    'GET /feed',
    createSinglePage(...posts),
  );
  return renderScreen(FeedScreen, { server });
}

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderScreen(FeedScreen, {
      server: new FakeServer().hold('GET /feed'),
    });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the feed on Retry after an error', async () => {
    const server = new FakeServer().refuse('GET /feed', 500, 'Try again.');
    await renderScreen(FeedScreen, { server });
    await screen.findByText('Couldn’t load your feed');
    server.reply(
      'GET /feed',
      createSinglePage(createBadBeatPost({ body: 'Set over set.' })),
    );

    await pressButton('Retry');

    expect(await screen.findByText('Set over set.')).toBeOnTheScreen();
  });

  it('suggests joining a league when empty', async () => {
    const { navigations } = await renderFeed();

    await pressButton('Join a league');

    expect(navigations).toMatchObject([{ name: 'JoinLeague' }]);
  });

  it('keeps its posts under the offline banner', async () => {
    const { services } = await renderFeed(
      createBadBeatPost({ body: 'Set over set.' }),
    );
    await screen.findByText('Set over set.');

    await act(async () => services.connectivity.emit(false));

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('Set over set.')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const server = new FakeServer().reply('GET /feed', ({ params }) =>
      params.cursor === 'next'
        ? createSinglePage(
            createBadBeatPost({ id: 'older', body: 'An older story.' }),
          )
        : { items: [createBadBeatPost()], nextCursor: 'next' },
    );
    await renderScreen(FeedScreen, { server });

    await fireEventAsync(await screen.findByTestId('feed-list'), 'endReached');

    expect(await screen.findByText('An older story.')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  it.each([
    ['+$260', createBigWinPost({ net: 26_000 })],
    [
      '5.2 buy-ins in 4.5 hours',
      createBigWinPost({ buyInMultiple: 5.2, hours: 4.5 }),
    ],
    ['3 buy-ins', createBigWinPost({ buyInMultiple: 3, hours: null })],
    ['Felt Mileage', createAchievementPost()],
    ['Maya & Priya', createRecapPost({ dinnerWinnerNames: ['Maya', 'Priya'] })],
    ['3h 05m', createRecapPost({ durationMs: 185 * MINUTE_MS })],
    [
      'Hidden',
      createRecapPost({ authorResult: { net: null, currency: null } }),
    ],
  ])('shows "%s"', async (expectedText, post) => {
    await renderFeed(post);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the author’s profile', async () => {
    const { navigations } = await renderFeed(createBadBeatPost());

    await pressButton(/^Theo, Bad beat/);

    expect(navigations).toEqual([
      { name: 'PlayerProfile', params: { userId: 'theo' } },
    ]);
  });

  it.each([
    ['open', 'LiveSession'],
    ['locked', 'SessionRecap'],
  ] as const)('opens a linked %s session in %s', async (status, name) => {
    const { navigations } = await renderFeed(
      createBadBeatPost({ session: { ...SESSION_LINK, status } }),
    );

    await pressButton(/^Session of/);

    expect(navigations).toEqual([
      { name, params: { sessionId: SESSION_LINK.id } },
    ]);
  });
});

describe('post options', () => {
  async function deleteOwnPost() {
    await pressButton(/^Options/);
    await pressButton('Delete post');
    await pressButton('Delete');
  }

  it('deletes the user’s own post after a confirmation', async () => {
    const { server } = await renderFeed(createBadBeatPost({ isOwn: true }));
    server.reply('DELETE /feed/posts/post', () => {
      server.reply('GET /feed', createSinglePage());
      return null;
    });

    await deleteOwnPost();

    expect(await screen.findByText('Quiet table')).toBeOnTheScreen();
  });

  it('shows why a deletion failed', async () => {
    const { server } = await renderFeed(createBadBeatPost({ isOwn: true }));
    server.refuse('DELETE /feed/posts/post', 500, 'Try again later.');

    await deleteOwnPost();

    expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  });

  it.each([
    [/^Report post/, 'Report this post'],
    [/^Block Theo/, 'Block Theo?'],
  ])('offers %s on another player’s post', async (option, expectedTitle) => {
    await renderFeed(createBadBeatPost({ isOwn: false }));

    await pressButton(/^Options/);
    await pressButton(option);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
