import { findLeague } from '../support/leagues';
import { test } from '../support/screenshotFixtures';

const LIST_MESSAGES = 'GET /leagues/:id/messages';

async function openChat(phone, player) {
  const { id } = await findLeague(player, 'Thursday Game');
  await phone.launchApp({ player, link: `leagues/${id}/chat` });
  await phone.page.getByLabel('Message', { exact: true }).waitFor();
}

async function sendText(page, text) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('chat', async ({
  phone,
  page,
  player,
  captureLargeText,
  captureScreen,
}) => {
  await openChat(phone, player);
  await captureScreen('chat');
  await captureLargeText('chat');

  await phone.setAirplaneMode(true);
  await sendText(page, 'No signal down here');
  await captureScreen('chat-offline');

  await phone.network.failResponse('POST /leagues/:id/messages', {
    status: 404,
    code: 'LEAGUE_NOT_FOUND',
    message: 'You’re not in this league.',
  });
  await phone.setAirplaneMode(false);
  await page.getByText('You’re not in this league.').waitFor();
  await captureScreen('chat-refused');
});

test('message sheets', async ({ phone, page, player, captureScreen }) => {
  await openChat(phone, player);
  await page.getByText('Door is open from seven').click({ delay: 900 });
  await captureScreen('message-options-own');
  await page.getByRole('button', { name: 'Delete message' }).click();
  await captureScreen('message-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByText('Parking now').click({ delay: 900 });
  await captureScreen('message-options');
});

test('chat extreme', async ({ phone, page, player, captureScreen }) => {
  await phone.network.editResponse(LIST_MESSAGES, ({ items }) => ({
    nextCursor: null,
    items: items.map(message => ({
      ...message,
      author: { ...message.author, displayName: 'W'.repeat(20) },
      text: `${message.text} https://homefelt.test/${'x'.repeat(40)}`,
    })),
  }));
  await openChat(phone, player);
  await page
    .getByLabel('Message', { exact: true })
    .fill('So then the river comes. '.repeat(41));
  await captureScreen('chat-extreme');
});

test('chat loading', async ({ phone, player, captureScreen }) => {
  await phone.network.holdResponse(LIST_MESSAGES);
  await openChat(phone, player);
  await captureScreen('chat-loading');
});

test('chat error and empty', async ({ phone, page, player, captureScreen }) => {
  await phone.network.failResponse(LIST_MESSAGES);
  await openChat(phone, player);
  await captureScreen('chat-error');

  await phone.network.replaceResponse(LIST_MESSAGES, {
    items: [],
    nextCursor: null,
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen('chat-empty');
});
