import { HttpException, type HttpStatus } from '@nestjs/common';
import { z } from 'zod';

export const errorBodySchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal with a stable UPPER_SNAKE_CASE `code` and a `message` that the app shows as it is. */
export class ApiException extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super({ code, message }, status);
  }
}
