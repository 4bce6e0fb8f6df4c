import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class EntryNotFoundException extends ApiException {
  constructor() {
    super(HttpStatus.NOT_FOUND, 'ENTRY_NOT_FOUND', 'No entry found.');
  }
}

export class EntryDeletedException extends ApiException {
  constructor() {
    super(HttpStatus.CONFLICT, 'ENTRY_DELETED', 'That entry was deleted.');
  }
}

export class OwnEntriesOnlyException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'OWN_ENTRIES_ONLY',
      'Only the commissioner can log or change another player’s entries.',
    );
  }
}

export class InvalidAmountException extends ApiException {
  constructor(message: string) {
    super(HttpStatus.BAD_REQUEST, 'INVALID_AMOUNT', message);
  }
}

export class PlayerNotInLeagueException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'PLAYER_NOT_FOUND',
      'That player isn’t in this league.',
    );
  }
}

export class BuyInRequiredException extends ApiException {
  constructor() {
    super(HttpStatus.CONFLICT, 'BUY_IN_REQUIRED', 'A cash-out needs a buy-in.');
  }
}

export class AlreadyCashedOutException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'ALREADY_CASHED_OUT',
      'This player already has a cash-out. Change that one instead.',
    );
  }
}

export class UndistributableImbalanceException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'IMBALANCE_UNDISTRIBUTABLE',
      'There aren’t enough chips there to cover the difference.',
    );
  }
}
