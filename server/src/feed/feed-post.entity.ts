import {
  Check,
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import type { BadgeCode } from '../badges/badge-definitions.js';
import { League } from '../leagues/league.entity.js';
import { Session } from '../sessions/session.entity.js';
import { User } from '../users/user.entity.js';

export const FEED_POST_KINDS = [
  'recap',
  'bigWin',
  'badBeat',
  'achievement',
] as const;
export type FeedPostKind = (typeof FEED_POST_KINDS)[number];

/** Holds references, never names or amounts: those are rendered for each viewer. */
@Entity()
@Index('feed_post_league_created_idx', ['leagueId', 'createdAt', 'id'])
@Index('feed_post_author_created_idx', ['authorId', 'createdAt', 'id'])
@Index('feed_post_author_without_league_idx', ['authorId', 'createdAt', 'id'], {
  where: '"leagueId" IS NULL',
})
@Index('feed_post_session_author_key', ['sessionId', 'kind', 'authorId'], {
  unique: true,
  where: `"kind" <> 'badBeat'`,
})
@Check('feed_post_body_check', `("kind" = 'badBeat') = ("body" <> '')`)
@Check(
  'feed_post_badge_check',
  `("kind" = 'achievement') = ("badgeCode" IS NOT NULL)`,
)
export class FeedPost {
  @PrimaryColumn('uuid')
  id: string;

  @Column('enum', { enum: FEED_POST_KINDS })
  kind: FeedPostKind;

  @Column('uuid')
  authorId: string;

  @ManyToOne(() => User, { nullable: false, onDelete: 'CASCADE' })
  author: Relation<User>;

  /** The league of `session`. */
  @Column('uuid', { nullable: true })
  leagueId: string | null;

  @ManyToOne(() => League, { onDelete: 'CASCADE' })
  league: Relation<League> | null;

  @Index('feed_post_session_idx')
  @Column('uuid', { nullable: true })
  sessionId: string | null;

  /** A bad beat outlives a discarded session. A recap without its session is not rendered. */
  @ManyToOne(() => Session, { onDelete: 'SET NULL' })
  session: Relation<Session> | null;

  @Column('text', { default: '' })
  body: string;

  @Column('text', { nullable: true })
  badgeCode: BadgeCode | null;

  @Column('timestamptz')
  createdAt: Date;
}
