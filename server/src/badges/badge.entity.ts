import {
  Column,
  Entity,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';
import type { BadgeCode } from './badge-definitions.js';

@Entity()
export class Badge {
  @PrimaryColumn('uuid')
  userId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  user: Relation<User>;

  /** Text, so that a new badge needs no migration. */
  @PrimaryColumn('text')
  code: BadgeCode;

  @Column('timestamptz')
  earnedAt: Date;
}

export type BadgeKey = Pick<Badge, 'userId' | 'code'>;

export function includesBadge(
  badges: BadgeKey[],
  { userId, code }: BadgeKey,
): boolean {
  return badges.some(badge => badge.userId === userId && badge.code === code);
}
