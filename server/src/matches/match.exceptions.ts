import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class MatchNotFoundException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'MATCH_NOT_FOUND',
      'We couldn’t find that match.',
    );
  }
}

export class NotFriendsException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'NOT_FRIENDS',
      'You can only play against friends.',
    );
  }
}

export class AlreadyInMatchException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'ALREADY_IN_MATCH',
      'Finish your current match first.',
    );
  }
}

export class OpponentBusyException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'OPPONENT_BUSY',
      'They’re in another match right now.',
    );
  }
}

export class IllegalActionException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'ILLEGAL_ACTION',
      'You can’t make that move now.',
    );
  }
}
