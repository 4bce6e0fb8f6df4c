import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

/** An authenticated socket on any server process. A killed process leaves its rows to expire. */
@Entity()
export class OpenSocket {
  @PrimaryColumn('uuid')
  id: string;

  @Index('open_socket_user_id_idx')
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  user: Relation<User>;

  @Column('timestamptz')
  lastHeartbeatAt: Date;
}
