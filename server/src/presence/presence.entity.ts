import {
  Column,
  Entity,
  Index,
  JoinColumn,
  OneToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

@Entity()
@Index('presence_online_idx', ['userId'], { where: '"isOnline"' })
export class Presence {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User, { onDelete: 'CASCADE' })
  @JoinColumn()
  user: Relation<User>;

  @Column('boolean')
  isOnline: boolean;

  /** When a socket last opened or closed. Heartbeats in between are on `OpenSocket`. */
  @Column('timestamptz')
  lastSeenAt: Date;
}
