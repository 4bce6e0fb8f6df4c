import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

@Entity()
export class AuthToken {
  @PrimaryColumn('text')
  tokenHash: string;

  @Index('auth_token_user_id_idx')
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  user: Relation<User>;

  @Index('auth_token_expires_at_idx')
  @Column('timestamptz')
  expiresAt: Date;
}
