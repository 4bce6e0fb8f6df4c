import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { pickCsvFile } from './support/imports';
import { addMember, createLeague } from './support/leagues';

test('imports a file into the all-time standings', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer('Sasha');
  const league = await createLeague(player);
  const phone = await openPhone({
    player,
    link: `leagues/${league.id}/settings`,
  });
  const { page } = phone;

  await page.getByRole('button', { name: 'Import history' }).click();
  await pickCsvFile(phone, 'Büro Runde.csv', [
    'Datum;Zoë;Jörg',
    '07.06.2025;86,40;-86,40',
  ]);
  await page.getByRole('radio', { name: 'June 7' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import 1 session' }).click();
  await page.getByRole('button', { name: 'See standings' }).click();

  await expect(page.getByText('Zoë').filter({ visible: true })).toBeVisible();
  await expect(
    page.getByText('+$86.40').filter({ visible: true }),
  ).toBeVisible();
});

test('lets a member share the results as a file', async ({
  server,
  openPhone,
}) => {
  const league = await createLeague(await server.createPlayer('Sasha'));
  const player = await addMember(league, await server.createPlayer('Noor'));
  await league.commissioner.api.post(`/leagues/${league.id}/imports`, {
    id: randomUUID(),
    fileName: null,
    text: 'Date,Zoë,Jörg\n2025-06-07,5,-5',
    options: {},
  });
  const phone = await openPhone({
    player,
    link: `leagues/${league.id}/settings`,
  });

  await phone.page.getByRole('button', { name: 'Export results' }).click();

  await expect
    .poll(() => phone.getOutputs())
    .toMatchObject([
      {
        kind: 'sharedFile',
        file: { text: expect.stringContaining('Jörg,,,-5.00,') },
      },
    ]);
});
