import type { StatsBySituation } from '@homefelt/domain';
import {
  Column,
  Entity,
  JoinColumn,
  OneToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

/** Exists from the user's first decision. The tier and `freq` are derived from it. */
@Entity()
export class MirrorProfile {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User, { onDelete: 'CASCADE' })
  @JoinColumn()
  user: Relation<User>;

  @Column('integer')
  handsTrained: number;

  /** Only the owner may read it. */
  @Column('jsonb')
  situations: StatsBySituation;
}
