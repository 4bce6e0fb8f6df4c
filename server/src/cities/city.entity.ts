import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity()
export class City {
  /** The GeoNames id. */
  @PrimaryColumn('integer')
  id: number;

  @Column('text')
  name: string;

  /** The "C" collation lets a prefix `LIKE` use the index. */
  @Index('city_search_name_idx')
  @Column({ type: 'text', collation: 'C' })
  searchName: string;

  /** Empty where the country has no regions. */
  @Column('text')
  region: string;

  @Column('text')
  country: string;

  @Column('text')
  timeZone: string;

  /** A short prefix matches thousands of cities, and the index finds the largest first. */
  @Index('city_population_idx')
  @Column('integer')
  population: number;
}
