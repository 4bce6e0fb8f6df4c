import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

/** One attempt with an invite code that matched no league. */
@Entity()
export class InviteLookupFailure {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index('invite_lookup_failure_user_idx')
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false, onDelete: 'CASCADE' })
  user: Relation<User>;

  @Column('timestamptz')
  failedAt: Date;
}
