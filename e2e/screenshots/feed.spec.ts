import type { FeedItem, FeedPage } from '../../src/store/api/generated/feed';
import { test } from '../support/screenshotFixtures';
import { LARGE_NET, LONG_LEAGUE_NAME, LONG_PLAYER_NAME } from './extremeValues';

function pickOnePostPerKind(posts: FeedItem[]): FeedItem[] {
  return ['bigWin', 'recap', 'achievement', 'badBeat'].flatMap(
    kind => posts.find(post => post.kind === kind) ?? [],
  );
}

function toExtremePost(post: FeedItem): FeedItem {
  return {
    ...post,
    author: { ...post.author, displayName: LONG_PLAYER_NAME, verified: true },
    session: post.session && {
      ...post.session,
      leagueName: LONG_LEAGUE_NAME,
    },
    ...(post.kind === 'bigWin' && { net: LARGE_NET, buyInMultiple: 999.9 }),
    ...(post.kind === 'recap' && {
      dinnerWinnerNames: [LONG_PLAYER_NAME, LONG_PLAYER_NAME],
      playerCount: 12,
      authorResult: { net: -LARGE_NET, currency: { code: 'USD', exponent: 2 } },
    }),
  };
}

test('feed and its sheets', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'feed' });
  const otherOptions = page.getByLabel('Options for Theo’s post').first();
  await otherOptions.waitFor();
  await captureScreen('feed');
  await captureLargeText('feed');

  await otherOptions.click();
  await captureScreen('post-options');

  await page.getByRole('button', { name: 'Report post' }).click();
  await captureScreen('report-reasons');
  await page.getByRole('button', { name: 'Offensive content' }).click();
  await captureScreen('report');
  await captureLargeText('report');

  await phone.network.failResponse('POST /reports');
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen('report-refused');

  await phone.restartApp('feed');
  await page.getByLabel('Options for RiverRat’s post').first().click();
  await captureScreen('own-post-options');

  await page.getByRole('button', { name: 'Delete post' }).click();
  await captureScreen('delete-post');
});

test('feed without content', async ({ phone, page, player, captureScreen }) => {
  await phone.network.holdResponse('GET /feed');
  await phone.launchApp({ player, link: 'feed' });
  await page.getByRole('heading', { name: 'Feed' }).waitFor();
  await captureScreen('feed-loading');

  await phone.network.failResponse('GET /feed');
  await phone.restartApp('feed');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('feed-error');

  await phone.network.replaceResponse<FeedPage>('GET /feed', {
    items: [],
    nextCursor: null,
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen('feed-empty');
});

test('feed extremes', async ({ phone, page, player, captureScreen }) => {
  await phone.network.editResponse<FeedPage>('GET /feed', ({ items }) => ({
    items: pickOnePostPerKind(items).map(toExtremePost),
    nextCursor: null,
  }));
  await phone.launchApp({ player, link: 'feed' });
  await page.getByTestId('feed-list').waitFor();
  await captureScreen('feed-extreme');

  await phone.setAirplaneMode(true);
  await captureScreen('feed-offline');
});

test('cards of a friend outside the league', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.editResponse<FeedPage>('GET /feed', ({ items }) => ({
    items: pickOnePostPerKind(items).map((post, index) => ({
      ...post,
      session: null,
      createdAt: items[index].createdAt,
      ...(post.kind === 'recap' && {
        author: { id: 'priya', displayName: 'Priya', verified: false },
        dinnerWinnerNames: [],
        authorResult: { net: null, currency: null },
      }),
    })),
    nextCursor: null,
  }));
  await phone.launchApp({ player, link: 'feed' });
  await page.getByTestId('feed-list').waitFor();
  await captureScreen('feed-outside-league');
  await captureLargeText('feed-outside-league');
});

test('bad beat composer', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'feed/new' });
  const postButton = page.getByRole('button', { name: 'Post to feed' });
  await postButton.waitFor();
  await captureScreen('compose');
  await captureLargeText('compose');

  await page
    .getByLabel('What happened?')
    .fill('Flopped the nut straight. The board ran out two more spades.');
  await page.getByRole('button', { name: 'Link a session' }).click();
  await captureScreen('compose-session-picker');

  await page.getByRole('radio').nth(1).click();
  await phone.network.failResponse('POST /feed/bad-beats');
  await postButton.click();
  await captureScreen('compose-refused');

  await phone.network.holdResponse('POST /feed/bad-beats');
  await postButton.click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('compose-submitting');

  await phone.restartApp('feed/new');
  await postButton.waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen('compose-offline');

  await page.getByRole('button', { name: 'Link a session' }).click();
  await page.getByRole('button', { name: 'Retry' }).last().waitFor();
  await captureScreen('compose-session-picker-error');

  await phone.network.replaceResponse('GET /feed/linkable-sessions', []);
  await phone.setAirplaneMode(false);
  await page.getByText('No sessions yet').waitFor();
  await captureScreen('compose-session-picker-empty');
});
