import { type Currency, formatImbalance } from '@homefelt/domain';
import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class SessionNotFoundException extends ApiException {
  constructor() {
    super(HttpStatus.NOT_FOUND, 'SESSION_NOT_FOUND', 'No session found.');
  }
}

export class SessionAlreadyOpenException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'SESSION_ALREADY_OPEN',
      'This league already has a live session.',
    );
  }
}

export class SessionStillOpenException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'SESSION_STILL_OPEN',
      'This session hasn’t ended yet.',
    );
  }
}

export class SessionLockedException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'SESSION_LOCKED',
      'This session has ended and its results are locked.',
    );
  }
}

export class UnbalancedSessionException extends ApiException {
  constructor(imbalance: number, currency: Currency) {
    super(
      HttpStatus.CONFLICT,
      'SESSION_UNBALANCED',
      formatImbalance(imbalance, currency),
    );
  }
}

export class MissingCashOutException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'CASH_OUT_MISSING',
      'Every player needs a cash-out first.',
    );
  }
}

export class StaleRevisionException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'STALE_REVISION',
      'An entry just changed. Check the table and try again.',
    );
  }
}

export class InvalidEndTimeException extends ApiException {
  constructor() {
    super(
      HttpStatus.BAD_REQUEST,
      'INVALID_END_TIME',
      'Pick an end time between the start of the session and now.',
    );
  }
}
