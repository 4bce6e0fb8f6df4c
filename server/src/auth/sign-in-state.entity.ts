import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One email's current code and recent activity. A successful sign-in deletes the row. */
@Entity()
export class SignInState {
  @PrimaryColumn('text')
  emailHash: string;

  /** Null until the first code has been mailed. */
  @Column('text', { nullable: true })
  codeHash: string | null;

  @Column('timestamptz')
  codeExpiresAt: Date;

  /** Wrong guesses at the current code. */
  @Column('integer')
  attemptCount: number;

  @Column('timestamptz', { array: true })
  sendTimes: Date[];

  @Column('timestamptz', { array: true })
  failureTimes: Date[];
}
