import {
  Column,
  Entity,
  JoinColumn,
  OneToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';
import type { MonthlyValue, ProfitPoint } from './profile.schemas.js';

export interface LeagueTotals {
  net: number;
  sessionCount: number;
}

export interface MoneyCharts {
  profitPoints: ProfitPoint[];
  monthlyNets: MonthlyValue[];
}

/**
 * A user's results in every league, reduced to a bounded size so that no profile or badge
 * reads the whole history. Only `refreshLifetimeTotals` writes it.
 */
@Entity()
export class LifetimeTotals {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User, { onDelete: 'CASCADE' })
  @JoinColumn()
  user: Relation<User>;

  /** The start of the latest session that is included. Null without one. */
  @Column('timestamptz', { nullable: true })
  lastStartedAt: Date | null;

  @Column('integer')
  sessionCount: number;

  @Column('integer')
  winCount: number;

  @Column('integer')
  lossCount: number;

  @Column('integer')
  dinnerCount: number;

  /** Imported hours could overflow an integer, and would then fail End in the player's other leagues. */
  @Column('double precision')
  hoursTenths: number;

  @Column('integer')
  currentWinStreak: number;

  @Column('integer')
  longestWinStreak: number;

  @Column('json')
  monthlyHoursTenths: MonthlyValue[];

  @Column('json')
  totalsByLeagueId: Record<string, LeagueTotals>;

  @Column('json')
  chartsByCurrencyCode: Record<string, MoneyCharts>;
}

export type LifetimeTotalsRow = Omit<LifetimeTotals, 'user'>;
