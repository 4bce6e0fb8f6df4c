import { Param } from '@nestjs/common';
import { idSchema } from './common.schemas.js';

/** A path parameter that must be a UUID. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
