import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

/** A mirror's results in the period that ends at `dueAt`. A period with no match has no row. */
@Entity()
@Index('rundown_owner_due_at_key', ['ownerId', 'dueAt'], { unique: true })
@Index('rundown_unsent_idx', ['dueAt'], { where: 'NOT "isSent"' })
export class Rundown {
  /** Also the id of its push and of the phone's scheduled notification. */
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  ownerId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  owner: Relation<User>;

  @Column('timestamptz')
  dueAt: Date;

  @Column('integer', { default: 0 })
  winCount: number;

  @Column('integer', { default: 0 })
  lossCount: number;

  @Column('integer', { default: 0 })
  handCount: number;

  @Column('boolean', { default: false })
  isSent: boolean;
}
