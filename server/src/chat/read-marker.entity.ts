import {
  Column,
  Entity,
  JoinColumn,
  OneToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { bigintTransformer } from '../database/bigint.transformer.js';
import { Membership } from '../memberships/membership.entity.js';

/** How far a member has read their league's chat. */
@Entity()
export class ReadMarker {
  @PrimaryColumn('uuid')
  membershipId: string;

  @OneToOne(() => Membership, { onDelete: 'CASCADE' })
  @JoinColumn()
  membership: Relation<Membership>;

  /** The `sequence` of the last message read. */
  @Column('bigint', { transformer: bigintTransformer })
  sequence: number;
}
