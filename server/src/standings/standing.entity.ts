import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
  type Relation,
} from 'typeorm';
import { bigintTransformer } from '../database/bigint.transformer.js';
import { League } from '../leagues/league.entity.js';
import { Membership } from '../memberships/membership.entity.js';
import { Season } from '../seasons/season.entity.js';

/**
 * The totals of one membership's results in one season, stored so that no read
 * scans results. `StandingsService` rewrites them in the transaction that changes a result.
 */
@Entity()
@Index('standing_season_membership_key', ['seasonId', 'membershipId'], {
  unique: true,
})
export class Standing {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index('standing_league_idx')
  @Column('uuid')
  leagueId: string;

  @ManyToOne(() => League, { nullable: false, onDelete: 'CASCADE' })
  league: Relation<League>;

  /** Null for imported sessions that count in no season. */
  @Column('uuid', { nullable: true })
  seasonId: string | null;

  @ManyToOne(() => Season, { onDelete: 'CASCADE' })
  season: Relation<Season> | null;

  @Index('standing_membership_idx')
  @Column('uuid')
  membershipId: string;

  @ManyToOne(() => Membership, { nullable: false, onDelete: 'CASCADE' })
  membership: Relation<Membership>;

  @Column('bigint', { transformer: bigintTransformer })
  net: number;

  @Column('integer')
  sessionCount: number;

  /** Sessions with a net above zero. */
  @Column('integer')
  winCount: number;

  @Column('integer')
  dinnerCount: number;

  /** The highest net of one session, in whole buy-ins of that session. At least zero. */
  @Column('bigint', { transformer: bigintTransformer })
  bestNetInBuyIns: number;

  /** Null when no result has known hours. */
  @Column('integer', { nullable: true })
  hoursTenths: number | null;
}
