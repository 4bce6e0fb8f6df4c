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

export const SEASON_STATUSES = ['active', 'archived'] as const;
export type SeasonStatus = (typeof SEASON_STATUSES)[number];

@Entity()
@Index('season_league_number_key', ['leagueId', 'number'], { unique: true })
@Index('season_active_league_key', ['leagueId'], {
  unique: true,
  where: `"status" = 'active'`,
})
@Index('season_active_ends_at_idx', ['endsAt'], {
  where: `"status" = 'active'`,
})
@Check('season_length_check', '"endDate" = "startDate" + 99')
export class Season {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  leagueId: string;

  @ManyToOne(() => League, { nullable: false, onDelete: 'CASCADE' })
  league: Relation<League>;

  @Column('integer')
  number: number;

  @Column('date')
  startDate: string;

  /** The last day, inclusive. */
  @Column('date')
  endDate: string;

  /** When `endDate` ends in the league's time zone. */
  @Column('timestamptz')
  endsAt: Date;

  @Column('enum', { enum: SEASON_STATUSES })
  status: SeasonStatus;
}
