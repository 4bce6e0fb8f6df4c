import {
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import { Session } from '../sessions/session.entity.js';
import { HistoryImport } from './history-import.entity.js';

/** Links a session to the import that created it. */
@Entity()
export class ImportedSession {
  @PrimaryColumn('uuid')
  sessionId: string;

  @ManyToOne(() => Session, { nullable: false, onDelete: 'CASCADE' })
  session: Relation<Session>;

  @Index('imported_session_import_idx')
  @Column('uuid')
  historyImportId: string;

  @ManyToOne(() => HistoryImport, { nullable: false, onDelete: 'CASCADE' })
  historyImport: Relation<HistoryImport>;

  /** Recognizes the session in a later file, also after its players were merged or renamed. */
  @Column('text')
  fileFingerprint: string;
}
