import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { AllowWithoutProfile } from '../auth/access.decorators.js';
import { Responds } from '../common/responds.decorator.js';
import { CitiesService } from './cities.service.js';
import {
  type CityResponse,
  citySchema,
  type CitySearchQuery,
  citySearchQuerySchema,
} from './city.schemas.js';

@ApiTags('cities')
@Controller('cities')
export class CitiesController {
  constructor(private readonly citiesService: CitiesService) {}

  @Get()
  @AllowWithoutProfile()
  @Responds(citySchema.array())
  searchCities(
    @Query({ schema: citySearchQuerySchema }) { query }: CitySearchQuery,
  ): Promise<CityResponse[]> {
    return this.citiesService.searchCities(query);
  }
}
