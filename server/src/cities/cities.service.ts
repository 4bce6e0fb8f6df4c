import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, ILike, Like, Repository } from 'typeorm';
import { ApiException } from '../common/api.exception.js';
import { toCitySearchName } from './city-search-name.js';
import { City } from './city.entity.js';
import { type CityResponse, toCityResponse } from './city.schemas.js';

const MAX_RESULT_COUNT = 20;

@Injectable()
export class CitiesService {
  constructor(
    @InjectRepository(City) private readonly cities: Repository<City>,
  ) {}

  /** `query` is the start of a name, optionally followed by a comma and the start of a region or country. */
  async searchCities(query: string): Promise<CityResponse[]> {
    const [namePrefix, areaPrefix = ''] = query
      .split(',')
      .map(toCitySearchName);
    if (namePrefix === '') {
      return [];
    }

    const searchName = Like(`${namePrefix}%`);
    const area = ILike(`${areaPrefix}%`);
    const cities = await this.cities.find({
      where: [
        { searchName, region: area },
        { searchName, country: area },
      ],
      order: { population: 'DESC', id: 'ASC' },
      take: MAX_RESULT_COUNT,
    });
    return cities.map(toCityResponse);
  }

  async getCity(manager: EntityManager, cityId: number): Promise<City> {
    const city = await manager.findOneBy(City, { id: cityId });
    if (!city) {
      throw new ApiException(
        HttpStatus.BAD_REQUEST,
        'UNKNOWN_CITY',
        'Pick a city from the list.',
      );
    }
    return city;
  }
}
