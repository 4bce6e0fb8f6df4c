import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

export const REPORT_TARGET_KINDS = ['message', 'post', 'player'] as const;
export type ReportTargetKind = (typeof REPORT_TARGET_KINDS)[number];

export const REPORT_REASONS = [
  'harassment',
  'offensive',
  'spam',
  'impersonation',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const REPORT_STATUSES = ['open', 'dismissed', 'upheld'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

@Entity()
@Index('report_open_target_key', ['targetKind', 'targetId', 'reporterId'], {
  unique: true,
  where: `"status" = 'open'`,
})
@Index('report_open_created_idx', ['createdAt', 'id'], {
  where: `"status" = 'open'`,
})
export class Report {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index('report_reporter_idx')
  @Column('uuid')
  reporterId: string;

  @ManyToOne(() => User, { nullable: false, onDelete: 'CASCADE' })
  reporter: Relation<User>;

  @Index('report_reported_user_idx')
  @Column('uuid')
  reportedUserId: string;

  @ManyToOne(() => User, { nullable: false, onDelete: 'CASCADE' })
  reportedUser: Relation<User>;

  @Column('enum', { enum: REPORT_TARGET_KINDS })
  targetKind: ReportTargetKind;

  /** Not a foreign key: an author who deletes the content must not erase the report. */
  @Column('uuid')
  targetId: string;

  /** The content as it read when it was reported. */
  @Column('text')
  reportedText: string;

  @Column('enum', { enum: REPORT_REASONS })
  reason: ReportReason;

  @Column('text')
  note: string;

  @Column('enum', { enum: REPORT_STATUSES, default: 'open' })
  status: ReportStatus;

  @Column('timestamptz')
  createdAt: Date;
}
