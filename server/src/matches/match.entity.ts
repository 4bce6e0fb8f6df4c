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
import {
  OUTCOME_REASONS,
  type OutcomeReason,
  type TableState,
} from './table-state.js';

export const MATCH_KINDS = ['training', 'challenge', 'mirror'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/** A training match is played on the phone and uploaded when it ends. The server runs the other kinds. */
@Entity()
@Check('match_player2_check', `("kind" = 'training') = ("player2Id" IS NULL)`)
@Check('match_winner_check', '"winnerId" IN ("player1Id", "player2Id")')
@Index('match_player1_idx', ['player1Id', 'kind'])
@Index('match_player2_idx', ['player2Id', 'kind'])
@Index('match_winner_reason_idx', ['winnerId', 'endReason'])
@Index('match_live_player1_key', ['player1Id'], {
  unique: true,
  where: '"endedAt" IS NULL',
})
@Index('match_live_player2_key', ['player2Id'], {
  unique: true,
  where: `"endedAt" IS NULL AND "kind" = 'challenge'`,
})
export class Match {
  @PrimaryColumn('uuid')
  id: string;

  @Column('enum', { enum: MATCH_KINDS })
  kind: MatchKind;

  /** Seat 0: the challenger, or the user who plays against a bot or mirror. */
  @Column('uuid')
  player1Id: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  player1: Relation<User>;

  /** Seat 1: the challenged friend, or the mirror's owner. Null in training. */
  @Column('uuid', { nullable: true })
  player2Id: string | null;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  player2: Relation<User> | null;

  /** A mirror's win carries its owner's id. Null while live, if void, and if a training bot won. */
  @Column('uuid', { nullable: true })
  winnerId: string | null;

  @Column('enum', { enum: OUTCOME_REASONS, nullable: true })
  endReason: OutcomeReason | null;

  @Column('timestamptz')
  startedAt: Date;

  /** Null while the match is live. */
  @Column('timestamptz', { nullable: true })
  endedAt: Date | null;

  @Column('integer', { default: 0 })
  handsPlayed: number;

  /** Holds hidden cards. Null in training. */
  @Column('json', { nullable: true, select: false })
  tableState: TableState | null;

  /** Increases with each change that the players can see. */
  @Column('integer', { default: 0 })
  revision: number;

  /** When the server must next look at a live match. */
  @Index('match_next_deadline_at_idx', {
    where: '"nextDeadlineAt" IS NOT NULL',
  })
  @Column('timestamptz', { nullable: true })
  nextDeadlineAt: Date | null;
}
