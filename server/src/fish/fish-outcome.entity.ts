import {
  Check,
  Column,
  Entity,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { bigintTransformer } from '../database/bigint.transformer.js';
import { League } from '../leagues/league.entity.js';

/** The Fish of one finished month, or the fact that nobody qualified. */
@Entity()
@Check(
  'fish_outcome_net_check',
  '("net" IS NULL) = (cardinality("membershipIds") = 0)',
)
export class FishOutcome {
  @PrimaryColumn('uuid')
  leagueId: string;

  @ManyToOne(() => League, { onDelete: 'CASCADE' })
  league: Relation<League>;

  /** `YYYY-MM` in the league's time zone. */
  @PrimaryColumn('text')
  month: string;

  /** Everyone tied for the lowest net. Only guests' memberships are ever deleted, and guests do not qualify. */
  @Column('uuid', { array: true })
  membershipIds: string[];

  @Column('bigint', { nullable: true, transformer: bigintTransformer })
  net: number | null;
}
