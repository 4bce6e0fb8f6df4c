import { listParticipants } from '@homefelt/domain';
import { projectLedger } from '../../../src/store/ledger/projectLedger';
import { createLedger } from '../../fixtures/sessions';

const ledger = createLedger([
  ['Maya', 'buyin', 2000],
  ['Maya', 'cashout', 5000],
]);

function createEntryWrite(fields = {}) {
  const createEntryRequest = {
    id: 'pending',
    membershipId: 'Maya',
    type: 'buyin',
    amount: 2000,
    ...fields,
  };
  return {
    kind: 'createEntry',
    args: { sessionId: 'session', createEntryRequest },
  };
}

it('counts an entry once when its event arrives before its reply', () => {
  const { entries } = projectLedger(
    ledger,
    [createEntryWrite({ id: 'entry-1' })],
    'Maya',
  );

  expect(listParticipants(entries)).toMatchObject([{ buyInTotal: 2000 }]);
});

it('does not add a pending cash-out to a saved one', () => {
  const { entries } = projectLedger(
    ledger,
    [createEntryWrite({ type: 'cashout' })],
    'Maya',
  );

  expect(listParticipants(entries)).toMatchObject([{ cashOut: 5000 }]);
});

it('orders a pending buy-in after the saved cash-out', () => {
  const { entries } = projectLedger(ledger, [createEntryWrite()], 'Maya');

  expect(listParticipants(entries)).toMatchObject([{ status: 'reentered' }]);
});

it('completes a pending re-entry with a pending edit of the cash-out', () => {
  const editWrite = {
    kind: 'editEntry',
    args: { entryId: 'entry-2', editEntryRequest: { amount: 6000 } },
  };

  const { entries } = projectLedger(
    ledger,
    [createEntryWrite(), editWrite],
    'Maya',
  );

  expect(listParticipants(entries)).toMatchObject([
    { status: 'cashedOut', net: 2000 },
  ]);
});
