import type { BotDials } from '@homefelt/domain';
import {
  Column,
  Entity,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

/** The key includes the owner, so one user's client-generated id cannot address another's bot. */
@Entity()
export class Bot {
  @PrimaryColumn('uuid')
  ownerId: string;

  @PrimaryColumn('uuid')
  id: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  owner: Relation<User>;

  @Column('text')
  name: string;

  @Column('jsonb')
  dials: BotDials;

  @Column('timestamptz')
  createdAt: Date;
}
