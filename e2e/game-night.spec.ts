import type { Page } from '@playwright/test';
import type { Standing } from '../src/store/api/generated/standings';
import { expect, test } from './support/fixtures';
import {
  createLeagueWithMembers,
  getParticipantRow,
  pressButton,
  pressSheetButton,
} from './support/sessions';

const MEMBER_NAMES = [
  'Maya',
  'Theo',
  'Priya',
  'Dutch',
  'Marcus',
  'Lena',
  'Sam',
  'Jonah',
];
const GUEST_NAME = 'Cousin Ray';

async function submitChipCount(page: Page, chipCount: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Value of chips' }).fill(chipCount);
  await pressSheetButton(page, /^Cash out \$/);
}

test('locks a session with a guest, a re-entry, an offline phone and 1.50 missing', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { league, members } = await createLeagueWithMembers(
    server,
    MEMBER_NAMES,
  );
  const [commissioner, reenteringMember, offlineMember] = members;
  const link = `leagues/${league.id}`;
  const { page } = await openPhone({ player: commissioner, link });
  const offlinePhone = await openPhone({ player: offlineMember, link });
  const playerNames = [
    ...members.map(member => member.displayName),
    GUEST_NAME,
  ];

  await test.step('start with every member and add the guest', async () => {
    await pressButton(page, 'Start session');
    await pressSheetButton(page, 'All members');
    await pressSheetButton(page, 'Start with 8 players');
    await pressButton(page, 'Add player');
    await page.getByRole('textbox', { name: 'Name' }).fill(GUEST_NAME);
    await pressSheetButton(page, `Add ${GUEST_NAME} as a guest`);
  });

  await test.step('rebuy on a phone without a connection', async () => {
    await offlinePhone.page.getByText('9 players').waitFor();
    await offlinePhone.setAirplaneMode(true);
    await pressButton(offlinePhone.page, /^Game on/);
    await pressButton(offlinePhone.page, 'Rebuy $20');
  });

  await test.step('cash a member out and buy them back in', async () => {
    await getParticipantRow(page, reenteringMember).click();
    await pressSheetButton(page, 'Cash out');
    await submitChipCount(page, '50');
    await getParticipantRow(page, reenteringMember).click();
    await pressSheetButton(page, 'Buy in $20');
  });

  await test.step('reconnect the phone', async () => {
    await offlinePhone.setAirplaneMode(false);
    await expect(getParticipantRow(page, offlineMember)).toContainText('$40');
  });

  await test.step('count the chips', async () => {
    const chipCounts = ['60', '10', '0', '38,50', '0', '0', '25', '0', '35'];
    await pressButton(page, 'End session');
    for (const [index, name] of playerNames.entries()) {
      await pressSheetButton(page, `Cash out ${name}`);
      await submitChipCount(page, chipCounts[index]);
    }
    await expect(
      page.getByRole('heading', { name: 'Off by 1.50' }),
    ).toBeVisible();
  });

  await test.step('spread the difference and lock', async () => {
    await pressSheetButton(page, 'Balance the table');
    await pressSheetButton(page, 'Update 5 cash-outs');
    await pressSheetButton(page, 'End and lock results');
    await expect(offlinePhone.page.getByTestId('winner')).toContainText(
      '+$40.30',
    );
  });

  const standings = await commissioner.api.get<Standing[]>(
    `/leagues/${league.id}/standings`,
  );
  const nets = playerNames.map(
    name => standings.find(standing => standing.displayName === name)?.net,
  );
  expect(nets).toEqual([
    4030, 2030, -4000, 1880, -2000, -2000, 530, -2000, 1530,
  ]);
});
