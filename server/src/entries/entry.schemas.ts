import { ENTRY_TYPES } from '@homefelt/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { currencySchema } from '../leagues/currency.schemas.js';
import { leaguePlayerSchema } from '../memberships/league-player.schemas.js';
import { SESSION_STATUSES } from '../sessions/session.entity.js';
import { revisionSchema } from '../sessions/session.schemas.js';
import { ENTRY_CHANGE_ACTIONS } from './entry-change.entity.js';
import type { EntryRow } from './entry.entity.js';

const amountSchema = z.int().min(0);
const entryTypeSchema = z.enum(ENTRY_TYPES);

export const createEntryRequestSchema = z
  .object({
    id: idSchema,
    membershipId: idSchema,
    type: entryTypeSchema,
    amount: amountSchema,
    wasQueuedOffline: z.boolean().optional(),
  })
  .meta({ id: 'CreateEntryRequest' });
export type CreateEntryRequest = z.infer<typeof createEntryRequestSchema>;

export const editEntryRequestSchema = z
  .object({ editId: idSchema, amount: amountSchema })
  .meta({ id: 'EditEntryRequest' });
export type EditEntryRequest = z.infer<typeof editEntryRequestSchema>;

export const balanceSessionRequestSchema = z
  .object({
    revision: revisionSchema.describe('The revision that the caller saw.'),
    membershipId: idSchema
      .optional()
      .describe(
        'Takes the whole difference. Omit it to spread the difference.',
      ),
  })
  .meta({ id: 'BalanceSessionRequest' });
export type BalanceSessionRequest = z.infer<typeof balanceSessionRequestSchema>;

export const entryListQuerySchema = z.object({
  since: z.coerce.number().pipe(revisionSchema).default(0),
});
export type EntryListQuery = z.infer<typeof entryListQuerySchema>;

export const entrySchema = z
  .object({
    id: idSchema,
    sessionId: idSchema,
    membershipId: idSchema,
    type: entryTypeSchema,
    amount: amountSchema,
    authorMembershipId: idSchema,
    createdAt: timestampSchema,
    wasQueuedOffline: z.boolean(),
    deleted: z.boolean(),
    createdRevision: revisionSchema,
    revision: revisionSchema,
  })
  .meta({ id: 'Entry' });
export type EntryResponse = z.infer<typeof entrySchema>;

const sessionPlayerSchema = leaguePlayerSchema
  .extend({ isActive: z.boolean() })
  .meta({ id: 'SessionPlayer' });
export type SessionPlayer = z.infer<typeof sessionPlayerSchema>;

export const ledgerSchema = z
  .object({
    revision: revisionSchema,
    status: z.enum(SESSION_STATUSES),
    entries: z.array(entrySchema),
    players: z
      .array(sessionPlayerSchema)
      .describe('Every present and past player of the league, by name.'),
  })
  .meta({ id: 'Ledger' });
export type Ledger = z.infer<typeof ledgerSchema>;

const entryHistoryItemSchema = z
  .object({
    revision: revisionSchema,
    action: z.enum(['created', ...ENTRY_CHANGE_ACTIONS]),
    type: entryTypeSchema,
    player: leaguePlayerSchema,
    author: leaguePlayerSchema,
    amount: amountSchema,
    previousAmount: amountSchema.nullable().describe('Set for an edit.'),
    wasQueuedOffline: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'EntryHistoryItem' });
export type EntryHistoryItem = z.infer<typeof entryHistoryItemSchema>;

export const entryHistorySchema = z
  .object({
    localDate: z.iso.date(),
    currency: currencySchema,
    items: z
      .array(entryHistoryItemSchema)
      .describe('One item per revision, newest first.'),
  })
  .meta({ id: 'EntryHistory' });
export type EntryHistory = z.infer<typeof entryHistorySchema>;

export function toEntryResponse(entry: EntryRow): EntryResponse {
  return {
    id: entry.id,
    sessionId: entry.sessionId,
    membershipId: entry.membershipId,
    type: entry.type,
    amount: entry.amount,
    authorMembershipId: entry.authorMembershipId,
    createdAt: entry.createdAt.toISOString(),
    wasQueuedOffline: entry.wasQueuedOffline,
    deleted: entry.deleted,
    createdRevision: entry.createdRevision,
    revision: entry.revision,
  };
}
