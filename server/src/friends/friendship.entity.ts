import {
  Check,
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

const FRIENDSHIP_STATUSES = ['pending', 'accepted'] as const;
type FriendshipStatus = (typeof FRIENDSHIP_STATUSES)[number];

/** The ids are ordered, so the primary key allows one row per pair, whoever asks. */
@Entity()
@Check('friendship_order_check', '"userAId" < "userBId"')
@Check('friendship_requester_check', '"requesterId" IN ("userAId", "userBId")')
export class Friendship {
  @PrimaryColumn('uuid')
  userAId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  userA: Relation<User>;

  @Index('friendship_user_b_idx')
  @PrimaryColumn('uuid')
  userBId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  userB: Relation<User>;

  @Column('uuid')
  requesterId: string;

  @Column('enum', { enum: FRIENDSHIP_STATUSES })
  status: FriendshipStatus;

  @Column('timestamptz')
  createdAt: Date;
}

type FriendshipKey = Pick<Friendship, 'userAId' | 'userBId'>;

export function getFriendshipKey(
  userId: string,
  otherUserId: string,
): FriendshipKey {
  return userId < otherUserId
    ? { userAId: userId, userBId: otherUserId }
    : { userAId: otherUserId, userBId: userId };
}

export function getOtherUserId(
  { userAId, userBId }: FriendshipKey,
  userId: string,
): string {
  return userAId === userId ? userBId : userAId;
}
