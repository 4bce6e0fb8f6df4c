import { HttpStatus } from '@nestjs/common';
import { ApiException } from './api.exception.js';

interface ValidationIssue {
  readonly code?: string;
  readonly message: string;
  readonly path?: readonly unknown[];
}

export class InvalidRequestException extends ApiException {
  constructor(message = 'That request is not valid.') {
    super(HttpStatus.BAD_REQUEST, 'INVALID_REQUEST', message);
  }

  /** A refinement's message is written for users; zod's built-in messages are not. */
  static fromIssues([
    issue,
  ]: readonly ValidationIssue[]): InvalidRequestException {
    if (issue.code === 'custom') {
      return new InvalidRequestException(issue.message);
    }
    if (issue.path?.length) {
      return new InvalidRequestException(
        `The value of "${issue.path.join('.')}" is not valid.`,
      );
    }
    return new InvalidRequestException();
  }
}
