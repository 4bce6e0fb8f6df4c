import {
  Check,
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { Match } from '../matches/match.entity.js';
import { User } from '../users/user.entity.js';

export const CHALLENGE_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'expired',
] as const;
export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];

@Entity()
@Check(
  'challenge_match_check',
  `("status" = 'accepted') = ("matchId" IS NOT NULL)`,
)
@Index('challenge_pending_key', ['challengerId'], {
  unique: true,
  where: `"status" = 'pending'`,
})
export class Challenge {
  @PrimaryColumn('uuid')
  id: string;

  @Index('challenge_challenger_idx')
  @Column('uuid')
  challengerId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  challenger: Relation<User>;

  @Index('challenge_opponent_idx')
  @Column('uuid')
  opponentId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  opponent: Relation<User>;

  @Column('enum', { enum: CHALLENGE_STATUSES })
  status: ChallengeStatus;

  @Column('timestamptz')
  expiresAt: Date;

  @Index('challenge_match_idx')
  @Column('uuid', { nullable: true })
  matchId: string | null;

  @ManyToOne(() => Match, { onDelete: 'CASCADE' })
  match: Relation<Match> | null;
}
