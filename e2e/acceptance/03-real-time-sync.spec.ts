import { expect, test } from '../support/fixtures';
import {
  createOpenSession,
  getParticipantRow,
  pressButton,
} from '../support/sessions';

test('shows a rebuy on a second phone within 2 s', async ({
  server,
  openPhone,
}) => {
  const { link, players } = await createOpenSession(server, ['Maya', 'Theo']);
  const [observer, player] = players;
  const playerPhone = await openPhone({ player, link });
  const observerPhone = await openPhone({ player: observer, link });
  const observedRow = getParticipantRow(observerPhone.page, player);
  await expect(observedRow).toContainText('$20');

  await pressButton(playerPhone.page, 'Rebuy $20');

  await expect(observedRow).toContainText('$40', { timeout: 2000 });
});
