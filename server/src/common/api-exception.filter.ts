import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyReply } from 'fastify';
import { ApiException } from './api.exception.js';
import { describeError } from './describe-error.js';
import { InvalidRequestException } from './invalid-request.exception.js';

const FRAMEWORK_ERROR_MESSAGES: Partial<Record<number, string>> = {
  [HttpStatus.NOT_FOUND]: 'We couldn’t find that.',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'That is too large to send.',
  [HttpStatus.TOO_MANY_REQUESTS]: 'Too many requests. Try again in a minute.',
};

/** Answers every failure with the `{ code, message }` body. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  constructor(private readonly adapterHost: HttpAdapterHost) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = this.toApiException(error);
    this.adapterHost.httpAdapter.reply(
      host.switchToHttp().getResponse(),
      exception.getResponse(),
      exception.getStatus(),
    );
  }

  private toApiException(error: unknown): ApiException {
    if (error instanceof ApiException) {
      return error;
    }
    if (
      error instanceof HttpException &&
      error.getStatus() < HttpStatus.INTERNAL_SERVER_ERROR
    ) {
      const status = error.getStatus();
      const message =
        FRAMEWORK_ERROR_MESSAGES[status] ?? 'That request is not valid.';
      return new ApiException(status, HttpStatus[status], message);
    }

    this.logger.error(describeError(error));
    return new ApiException(
      HttpStatus.INTERNAL_SERVER_ERROR,
      'INTERNAL_SERVER_ERROR',
      'Something went wrong on our side. Try again.',
    );
  }
}

/** Fastify's router calls this before any Nest filter applies. */
export function refuseMalformedUrl(
  _error: Error,
  _request: unknown,
  reply: FastifyReply,
): void {
  const exception = new InvalidRequestException();
  reply.status(exception.getStatus()).send(exception.getResponse());
}
