import {
  Check,
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
  type Relation,
} from 'typeorm';
import { League } from '../leagues/league.entity.js';
import { User } from '../users/user.entity.js';

/** A `member` has a user, a `guest` has a name, and `deleted` has neither. */
export const MEMBERSHIP_KINDS = ['member', 'guest', 'deleted'] as const;
export type MembershipKind = (typeof MEMBERSHIP_KINDS)[number];

/** `removed` also covers a member who left and a declined or withdrawn request. */
export const MEMBERSHIP_STATUSES = ['pending', 'active', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

/** Matches the memberships that grant access. Guests are `active` too. */
export const ACTIVE_MEMBER = { kind: 'member', status: 'active' } as const;

@Entity()
@Index('membership_league_user_key', ['leagueId', 'userId'], { unique: true })
@Index('membership_guest_name_key', ['leagueId', 'normalizedGuestName'], {
  unique: true,
})
@Check('membership_user_check', `("kind" = 'member') = ("userId" IS NOT NULL)`)
@Check(
  'membership_guest_name_check',
  `("kind" = 'guest') = ("guestName" IS NOT NULL)`,
)
export class Membership {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  leagueId: string;

  @ManyToOne(() => League, { nullable: false, onDelete: 'CASCADE' })
  league: Relation<League>;

  @Index('membership_user_idx')
  @Column('uuid', { nullable: true })
  userId: string | null;

  /** `MembershipsService.detachUser` must run before the user is deleted. */
  @ManyToOne(() => User, { onDelete: 'RESTRICT' })
  user: Relation<User> | null;

  @Column('enum', { enum: MEMBERSHIP_KINDS })
  kind: MembershipKind;

  @Column('text', { nullable: true })
  guestName: string | null;

  /** `normalizeDisplayName(guestName)`. */
  @Column('text', { nullable: true })
  normalizedGuestName: string | null;

  @Column('enum', { enum: MEMBERSHIP_STATUSES })
  status: MembershipStatus;

  /** The time of the latest join request, or of creation if there was none. */
  @Column('timestamptz')
  requestedAt: Date;

  /** The time of the latest approval. */
  @Column('timestamptz', { nullable: true })
  joinedAt: Date | null;
}

/** Requires `kind` to be `member`. */
export function getMemberUserId({ id, kind, userId }: Membership): string {
  if (userId === null) {
    throw new Error(`membership ${id} of kind ${kind} has no userId`);
  }
  return userId;
}
