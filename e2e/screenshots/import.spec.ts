import type { Page } from '@playwright/test';
import { pickCsvFile } from '../support/imports';
import { createLeague } from '../support/leagues';
import { test as screenshotTest } from '../support/screenshotFixtures';

const LATEST_ENDPOINT = 'GET /leagues/:id/imports/latest';
const PREVIEW_ENDPOINT = 'POST /leagues/:id/imports/preview';
const IMPORT_ENDPOINT = 'POST /leagues/:id/imports';

const LEDGER_LINES = [
  'player_nickname,player_id,session_start_at,session_end_at,buy_in,buy_out,stack',
  'Gus,g1,2025-06-15T01:00:00Z,,2000,0,0',
  'Gus,g2,2025-06-15T02:00:00Z,,2000,,1250',
  'Wren,w1,2025-06-15T01:05:00Z,,2000,3000,0',
  'wren ipad,w1,2025-06-15T03:00:00Z,,2000,,3750',
];

/** Imports change their league, so each test has a commissioner and a league of its own. */
const test = screenshotTest.extend<{ link: string }>({
  player: async ({ server }, provide) =>
    provide(await server.createPlayer('Sasha')),
  link: async ({ player }, provide) => {
    const league = await createLeague(player);
    await provide(`leagues/${league.id}/import`);
  },
});

function createGridLines(memberName: string): string[] {
  return [
    `Date,${memberName},Wren,Gus,Gus P,Uncle Ray,Noor`,
    '2025-03-06,45,-20,-60,,25,10',
    '2025-03-13,-20,86.40,-40,,-26.40,',
    '2025-03-20,120,-40,,-20,-60,-1',
    '2025-03-27,15,owes 20,,35,-30,',
    '2025-04-03,-35,60,,-20,-40,35',
  ];
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('import source states', async ({
  phone,
  page,
  player,
  link,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.holdResponse(LATEST_ENDPOINT);
  await phone.launchApp({ player, link });
  await page.getByRole('heading', { name: 'Import history' }).waitFor();
  await captureScreen('source-loading');

  await phone.network.failResponse(LATEST_ENDPOINT);
  await phone.restartApp(link);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('source-error');

  await phone.network.restoreResponses();
  await pressButton(page, 'Retry');
  await page.getByRole('tab', { name: 'Grid' }).click();
  await captureScreen('source');
  await captureLargeText('source');

  await page.getByRole('tab', { name: 'Poker Now' }).click();
  await phone.setAirplaneMode(true);
  await page.getByText('Importing needs a connection.').waitFor();
  await captureScreen('source-offline');

  await phone.setAirplaneMode(false);
  await pickCsvFile(phone, 'Poker.xlsx', []);
  await page.getByText('That is a workbook').waitFor();
  await captureScreen('source-refused');
});

test('import columns and questions', async ({
  phone,
  page,
  player,
  link,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link });
  await pressButton(page, 'Paste cells');
  await captureScreen('paste-empty');
  await captureLargeText('paste-empty');
  await page
    .getByRole('textbox')
    .fill(
      'Night\tSeat\tPaid\tTook\tNotes\n3/6\tWren\t20\t65\tTacos\n3/6\tGus\t60\t15',
    );
  await captureScreen('paste');

  await pressButton(page, 'Preview');
  await page.getByText('What’s in each column?').waitFor();
  await captureScreen('columns-missing');
  await pressButton(page, 'Seat');
  await captureScreen('columns-sheet');
  await page.getByRole('radio', { name: 'Player', exact: true }).click();
  await pressButton(page, 'Paid');
  await page.getByRole('radio', { name: 'Buy-in', exact: true }).click();
  await pressButton(page, 'Took');
  await page.getByRole('radio', { name: 'Cash-out' }).click();
  await captureScreen('columns');
  await captureLargeText('columns');
  await pressButton(page, 'Back');
  await captureScreen('columns-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'March 6' }).click();
  await captureScreen('question-date-order');
  await captureLargeText('question-date-order');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: '2025' }).click();
  await captureScreen('question-year');
  await pressButton(page, 'Continue');
  await page.getByText('How it’s read').waitFor();
  await captureScreen('preview-answers', page.getByText('How it’s read'));
});

test('import of a Poker Now ledger', async ({
  phone,
  page,
  player,
  link,
  captureScreen,
}) => {
  await phone.launchApp({ player, link });
  await pickCsvFile(phone, 'poker_now_log.csv', ['entry,at,order']);
  await page.getByText('hand log').waitFor();
  await captureScreen('preview-wrong-file');

  await pressButton(page, 'Choose another file');
  await pickCsvFile(phone, 'ledger_pglx3.csv', LEDGER_LINES);
  await page.getByText('How much is this buy-in?').waitFor();
  await captureScreen('question-amount-unit');
  await page.getByRole('radio', { name: '$20' }).click();
  await pressButton(page, 'Continue');
  await page.getByText('2 players merged').waitFor();
  await captureScreen('preview-merged');
  await pressButton(page, 'Gus');
  await captureScreen('match-sheet-merged');
});

test('import preview and undo', async ({
  phone,
  page,
  player,
  link,
  captureScreen,
  captureLargeText,
}) => {
  const lines = createGridLines(player.displayName);
  await phone.launchApp({ player, link });
  await pickCsvFile(phone, 'Poker 2025.csv', lines);
  await page.getByText('2 warnings').waitFor();
  await captureScreen('preview-players');
  await captureLargeText('preview-players');

  await pressButton(page, 'Gus P');
  await captureScreen('match-sheet');
  await captureLargeText('match-sheet');
  await page.getByRole('radio', { name: 'Gus', exact: true }).click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await captureScreen('preview-sessions');
  await captureLargeText('preview-sessions');
  await page.getByRole('tab', { name: 'Warnings' }).click();
  await captureScreen('preview-warnings');
  await pressButton(page, 'Back');
  await captureScreen('preview-leave-sheet');
  await pressButton(page, 'Keep going');

  await pressButton(page, 'Import 4 sessions');
  await page.getByText('It’s in the books').waitFor();
  await captureScreen('done');
  await captureLargeText('done');

  await pressButton(page, 'Import another file');
  await pickCsvFile(phone, 'Poker 2025 copy.csv', lines.slice(0, 4));
  await page.getByText('Nothing new').waitFor();
  await captureScreen('preview-nothing-new');

  await pressButton(page, 'Choose another file');
  await page.getByText('Latest import').waitFor();
  await captureScreen('source-latest');
  await pressButton(page, 'Undo import');
  await captureScreen('undo-sheet');
});

test('import preview states', async ({
  phone,
  page,
  player,
  link,
  captureScreen,
}) => {
  const names = [...'ABCDEFGHIJKLMNOPQRST'].map(
    initial => `${initial}. Wolfgang Maximilian`,
  );
  const extremeLines = [
    `Date,${names.join(',')}`,
    `2025-03-06${',9876543.21,-9999999.99'.repeat(10)}`,
  ];
  await phone.launchApp({ player, link });
  await pickCsvFile(phone, 'Plans.csv', ['Date,Wren,Gus', '2099-03-05,5,-5']);
  await page.getByText('No sessions found').waitFor();
  await captureScreen('preview-empty');
  await pressButton(page, 'Back');

  await phone.network.holdResponse(PREVIEW_ENDPOINT);
  await pickCsvFile(phone, 'High rollers.csv', extremeLines.slice(1));
  await page.getByRole('heading', { name: 'Preview' }).waitFor();
  await captureScreen('preview-loading');
  await pressButton(page, 'Back');

  await phone.network.failResponse(PREVIEW_ENDPOINT);
  await pickCsvFile(
    phone,
    'High rollers of the whole county, final (2).csv',
    extremeLines,
  );
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('preview-error');

  await phone.network.restoreResponses();
  await pressButton(page, 'Retry');
  await page.getByText('20 players').waitFor();
  await captureScreen('preview-extreme');

  await pressButton(page, /^A\. Wolfgang/);
  await captureScreen('match-sheet-extreme');
  await page.getByLabel('Search names').fill('t. wolf');
  await captureScreen('match-sheet-search');
  await page.getByLabel('Search names').fill('zzz');
  await captureScreen('match-sheet-search-empty');
  await page.getByLabel('Close sheet').click({ position: { x: 5, y: 5 } });

  await phone.setAirplaneMode(true);
  await captureScreen('preview-offline');
  await phone.setAirplaneMode(false);

  await page.getByRole('tab', { name: 'Sessions' }).click();
  await phone.network.failResponse(IMPORT_ENDPOINT);
  await pressButton(page, 'Import 1 session');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('preview-refused');

  await phone.network.holdResponse(IMPORT_ENDPOINT);
  await pressButton(page, 'Import 1 session');
  await page.getByLabel('Working').waitFor();
  await captureScreen('preview-submitting');
});

test('export states', async ({ phone, page, player, captureScreen }) => {
  const league = await createLeague(player);
  const exportButton = page.getByRole('button', { name: 'Export results' });
  await phone.launchApp({ player, link: `leagues/${league.id}/settings` });
  await exportButton.click();
  await page.getByText('No results to export').waitFor();
  await captureScreen('export-empty');
});
