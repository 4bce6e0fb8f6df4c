import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { bigintTransformer } from '../database/bigint.transformer.js';
import { Membership } from '../memberships/membership.entity.js';
import { Session } from './session.entity.js';

/** One participant's outcome of a locked session. A null is a value that an import did not have. */
@Entity()
export class Result {
  @PrimaryColumn('uuid')
  sessionId: string;

  @ManyToOne(() => Session, session => session.results, {
    nullable: false,
    onDelete: 'CASCADE',
  })
  session: Relation<Session>;

  @Index('result_membership_idx')
  @PrimaryColumn('uuid')
  membershipId: string;

  @ManyToOne(() => Membership, { nullable: false, onDelete: 'RESTRICT' })
  membership: Relation<Membership>;

  @Column('bigint', { transformer: bigintTransformer })
  net: number;

  @Column('bigint', { nullable: true, transformer: bigintTransformer })
  buyInTotal: number | null;

  @Column('bigint', { nullable: true, transformer: bigintTransformer })
  cashOut: number | null;

  @Column('integer', { nullable: true })
  hoursTenths: number | null;

  @Column('boolean')
  isDinner: boolean;
}
