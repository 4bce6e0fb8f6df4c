import { drawIndex, type RandomSource } from '@homefelt/domain';
import type { Entry } from '../../src/store/api/generated/entries';
import {
  enqueueEntry,
  enqueueEntryDeletion,
  enqueueEntryEdit,
} from '../../src/store/ledger/sessionWrites';
import type { SimulatedPhone } from './SimulatedPhone';

/** Repetition is an action's weight. */
const ACTIONS = [
  'create',
  'create',
  'create',
  'create',
  'edit',
  'edit',
  'delete',
  'disconnect',
  'reconnect',
  'reconnect',
  'restart',
] as const;
const MAX_AMOUNT = 10_000;

type ExpectedEntry = Pick<Entry, 'id' | 'membershipId' | 'amount' | 'deleted'>;

/**
 * Performs random user actions and records their expected outcome. Each phone writes only its own
 * player's entries, so that outcome does not depend on the order in which phones reach the server.
 */
export class SessionWorkload {
  readonly expectedEntries: ExpectedEntry[] = [];
  writeCount = 0;

  constructor(
    private readonly session: { id: string; leagueId: string },
    private readonly phones: SimulatedPhone[],
    private readonly random: RandomSource,
  ) {}

  async performAction(): Promise<void> {
    const phone = this.drawItem(this.phones);
    const action = this.drawItem(ACTIONS);
    if (action === 'restart') {
      await phone.restartApp();
    } else if (action === 'disconnect' || action === 'reconnect') {
      phone.setConnected(action === 'reconnect');
    } else {
      this.enqueueWrite(phone, action);
    }
  }

  private enqueueWrite(
    { store, player }: SimulatedPhone,
    action: 'create' | 'edit' | 'delete',
  ): void {
    const { membershipId } = player;
    const amount = 1 + drawIndex(MAX_AMOUNT, this.random);
    // The latest entry is the one most likely to be pending still.
    const entry = this.expectedEntries.findLast(
      candidate =>
        candidate.membershipId === membershipId && !candidate.deleted,
    );

    this.writeCount += 1;
    if (action === 'create' || entry === undefined) {
      const id = store.dispatch(
        enqueueEntry(this.session, { membershipId, type: 'rebuy', amount }),
      );
      this.expectedEntries.push({ id, membershipId, amount, deleted: false });
    } else if (action === 'edit') {
      store.dispatch(enqueueEntryEdit(this.session, entry.id, amount));
      entry.amount = amount;
    } else {
      store.dispatch(enqueueEntryDeletion(this.session, entry.id));
      entry.deleted = true;
    }
  }

  private drawItem<Item>(items: readonly Item[]): Item {
    return items[drawIndex(items.length, this.random)];
  }
}
