import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

export const VERIFICATION_STATUSES = [
  'pending',
  'approved',
  'rejected',
] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

/** A user's latest request for the gold check. */
@Entity()
@Index('verification_request_pending_idx', ['requestedAt', 'userId'], {
  where: `"status" = 'pending'`,
})
export class VerificationRequest {
  @PrimaryColumn('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false, onDelete: 'CASCADE' })
  user: Relation<User>;

  @Column('enum', { enum: VERIFICATION_STATUSES })
  status: VerificationStatus;

  @Column('text')
  note: string;

  @Column('text', { nullable: true })
  rejectionReason: string | null;

  @Column('timestamptz')
  requestedAt: Date;
}
