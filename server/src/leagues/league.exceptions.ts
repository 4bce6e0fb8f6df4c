import { MAX_LEAGUE_BUY_IN, MIN_LEAGUE_BUY_IN } from '@homefelt/domain';
import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class LeagueNotFoundException extends ApiException {
  constructor() {
    super(HttpStatus.NOT_FOUND, 'LEAGUE_NOT_FOUND', 'No league found');
  }
}

/** An unknown league gets it too, so it does not reveal that a league exists. */
export class NoLeagueAccessException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'LEAGUE_NOT_FOUND',
      'You’re not in this league.',
    );
  }
}

export class CommissionerOnlyException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'COMMISSIONER_ONLY',
      'Only the commissioner can do that.',
    );
  }
}

export class UnknownCurrencyException extends ApiException {
  constructor() {
    super(
      HttpStatus.BAD_REQUEST,
      'UNKNOWN_CURRENCY',
      'Pick a currency from the list.',
    );
  }
}

export class InvalidBuyInException extends ApiException {
  constructor() {
    super(
      HttpStatus.BAD_REQUEST,
      'INVALID_BUY_IN',
      `The buy-in is a whole amount from ${MIN_LEAGUE_BUY_IN} to ${MAX_LEAGUE_BUY_IN.toLocaleString('en-US')}.`,
    );
  }
}

export class CurrencyLockedException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'CURRENCY_LOCKED',
      'The currency can’t change once the league has a session.',
    );
  }
}
