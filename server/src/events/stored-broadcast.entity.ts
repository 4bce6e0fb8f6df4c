import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A broadcast too large for a `NOTIFY` payload, kept until every process has read it. */
@Entity()
export class StoredBroadcast {
  @PrimaryColumn('uuid')
  id: string;

  @Column('text')
  json: string;

  @Column('timestamptz')
  expiresAt: Date;
}
