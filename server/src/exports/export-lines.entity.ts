import {
  Column,
  Entity,
  JoinColumn,
  OneToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { Session } from '../sessions/session.entity.js';

/** A locked session's results as CSV, stored because formatting every result would dominate an export. */
@Entity()
export class ExportLines {
  @PrimaryColumn('uuid')
  sessionId: string;

  @OneToOne(() => Session, { onDelete: 'CASCADE' })
  @JoinColumn()
  session: Relation<Session>;

  /** The columns from Player to Currency, with a membership id in place of each name. */
  @Column('text')
  text: string;
}
