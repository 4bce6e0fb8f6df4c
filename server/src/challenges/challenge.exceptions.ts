import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class ChallengeNotFoundException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'CHALLENGE_NOT_FOUND',
      'We couldn’t find that challenge.',
    );
  }
}

export class ChallengeClosedException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'CHALLENGE_CLOSED',
      'That challenge is no longer open.',
    );
  }
}
