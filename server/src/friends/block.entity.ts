import {
  Check,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { User } from '../users/user.entity.js';

@Entity()
@Check('block_distinct_users_check', '"blockerId" <> "blockedId"')
export class Block {
  @PrimaryColumn('uuid')
  blockerId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  blocker: Relation<User>;

  @Index('block_blocked_idx')
  @PrimaryColumn('uuid')
  blockedId: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  blocked: Relation<User>;
}
