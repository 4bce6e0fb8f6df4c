import {
  MAX_REJECTION_REASON_LENGTH,
  MAX_VERIFICATION_NOTE_LENGTH,
  MIN_VERIFICATION_NOTE_LENGTH,
} from '@homefelt/domain';
import { z } from 'zod';
import {
  createTextSchema,
  storableTextSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import type { VerificationRequest } from './verification-request.entity.js';

export const verificationStateSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('none') }),
    z.object({
      status: z.literal('pending'),
      note: z.string(),
      requestedAt: timestampSchema,
    }),
    z.object({ status: z.literal('approved') }),
    z.object({
      status: z.literal('rejected'),
      note: z.string(),
      rejectionReason: z.string().nullable(),
    }),
  ])
  .meta({ id: 'VerificationState' });
export type VerificationState = z.infer<typeof verificationStateSchema>;

/** Requires `request.user` to be loaded. */
export function toVerificationState(
  request: VerificationRequest,
): VerificationState {
  const { status, note, requestedAt, rejectionReason, user } = request;
  switch (status) {
    case 'pending':
      return { status, note, requestedAt: requestedAt.toISOString() };
    case 'approved':
      // A later change of display name clears the gold check.
      return { status: user.verified ? 'approved' : 'none' };
    case 'rejected':
      return { status, note, rejectionReason };
  }
}

export const verificationNoteSchema = z
  .object({
    note: createTextSchema(
      MIN_VERIFICATION_NOTE_LENGTH,
      MAX_VERIFICATION_NOTE_LENGTH,
    ),
  })
  .meta({ id: 'VerificationNote' });
export type VerificationNote = z.infer<typeof verificationNoteSchema>;

export const verificationApprovalSchema = z
  .object({
    displayName: storableTextSchema.describe(
      'The name that the admin reviewed.',
    ),
  })
  .meta({ id: 'VerificationApproval' });
export type VerificationApproval = z.infer<typeof verificationApprovalSchema>;

export const verificationRejectionSchema = z
  .object({ reason: createTextSchema(0, MAX_REJECTION_REASON_LENGTH) })
  .meta({ id: 'VerificationRejection' });
export type VerificationRejection = z.infer<typeof verificationRejectionSchema>;

const pendingVerificationSchema = z
  .object({
    player: playerSummarySchema,
    cityName: z.string().nullable(),
    joinedAt: timestampSchema,
    note: z.string(),
    requestedAt: timestampSchema,
  })
  .meta({ id: 'PendingVerification' });
export type PendingVerification = z.infer<typeof pendingVerificationSchema>;

export const pendingVerificationPageSchema = createPageSchema(
  pendingVerificationSchema,
).meta({
  id: 'PendingVerificationPage',
});

/** Requires `user.city` to be loaded. */
export function toPendingVerification({
  user,
  note,
  requestedAt,
}: VerificationRequest): PendingVerification {
  return {
    player: toPlayerSummary(user),
    cityName: user.city?.name ?? null,
    joinedAt: user.createdAt.toISOString(),
    note,
    requestedAt: requestedAt.toISOString(),
  };
}
