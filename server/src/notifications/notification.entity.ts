import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

export const NOTIFICATION_KINDS = [
  'joinRequested',
  'joinApproved',
  'joinDeclined',
  'commissionerAssigned',
  'sessionStarted',
  'friendRequested',
  'friendAccepted',
  'badgeEarned',
  'rundown',
  'verificationApproved',
  'verificationRejected',
  'contentRemoved',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

@Entity()
@Index('notification_user_created_idx', ['userId', 'createdAt', 'id'])
@Index('notification_unread_idx', ['userId'], { where: 'NOT "isRead"' })
export class Notification {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  user: Relation<User>;

  @Index('notification_actor_idx')
  @Column('uuid', { nullable: true })
  actorId: string | null;

  /** The user whom `title` or `body` names. Deleting that account erases the notification. */
  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  actor: Relation<User> | null;

  @Column('enum', { enum: NOTIFICATION_KINDS })
  kind: NotificationKind;

  @Column('text')
  title: string;

  @Column('text')
  body: string;

  @Column('text')
  link: string;

  @Column('boolean', { default: false })
  isRead: boolean;

  @Index('notification_created_idx')
  @Column('timestamptz')
  createdAt: Date;
}
