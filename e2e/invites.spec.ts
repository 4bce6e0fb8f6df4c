import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createLeague } from './support/leagues';
import { signInWithEmail } from './support/signIn';

function getWaitingHeading(page: Page) {
  return page.getByRole('heading', { name: 'Waiting for commissioner' });
}

test('requests a seat from a link that launches the app', async ({
  server,
  openPhone,
}) => {
  const { inviteCode } = await createLeague(await server.createPlayer());

  const { page } = await openPhone({
    player: await server.createPlayer(),
    link: `join/${inviteCode}`,
  });

  await expect(getWaitingHeading(page)).toBeVisible();
});

test('requests a seat from a link that resumes the app', async ({
  server,
  openPhone,
}) => {
  const { inviteCode } = await createLeague(await server.createPlayer());
  const phone = await openPhone({ player: await server.createPlayer() });
  await phone.page.getByText('No leagues yet').waitFor();
  await phone.updateState({ isForeground: false });

  await phone.openLink(`join/${inviteCode}`);
  await phone.updateState({ isForeground: true });

  await expect(getWaitingHeading(phone.page)).toBeVisible();
});

test('resumes a link after sign-in', async ({ server, openPhone }) => {
  const { inviteCode } = await createLeague(await server.createPlayer());
  const { email } = await server.createPlayer();
  const { page } = await openPhone({ link: `join/${inviteCode}` });

  await signInWithEmail(page, server, email);

  await expect(getWaitingHeading(page)).toBeVisible();
});
