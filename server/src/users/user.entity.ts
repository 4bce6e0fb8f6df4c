import {
  Check,
  Column,
  Entity,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
  type Relation,
} from 'typeorm';
import { City } from '../cities/city.entity.js';

export const STAT_VISIBILITIES = ['everyone', 'friends', 'me'] as const;
export type StatVisibility = (typeof STAT_VISIBILITIES)[number];

export const UNIQUE_DISPLAY_NAME_INDEX = 'user_normalized_name_key';

/** Exists from the first sign-in. The profile columns are null until the profile is created. */
@Entity()
@Check(
  'user_profile_complete_check',
  'num_nulls("displayName", "normalizedName", "cityId", "timeZone") IN (0, 4)',
)
export class User {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index('user_email_key', { unique: true })
  @Column('text')
  email: string;

  @Column('text', { nullable: true })
  displayName: string | null;

  /** `normalizeDisplayName(displayName)`. The "C" collation lets a prefix `LIKE` use the index. */
  @Index(UNIQUE_DISPLAY_NAME_INDEX, { unique: true })
  @Column({ type: 'text', nullable: true, collation: 'C' })
  normalizedName: string | null;

  @Column('integer', { nullable: true })
  cityId: number | null;

  @ManyToOne(() => City, { onDelete: 'RESTRICT' })
  city: Relation<City> | null;

  /** The IANA zone of the user's phone. */
  @Column('text', { nullable: true })
  timeZone: string | null;

  @Column('boolean', { default: false })
  verified: boolean;

  @Column('enum', { enum: STAT_VISIBILITIES, default: 'friends' })
  statVisibility: StatVisibility;

  @Column('timestamptz')
  createdAt: Date;
}
