import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class JoinRequestClosedException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'JOIN_REQUEST_CLOSED',
      'That request is no longer waiting.',
    );
  }
}

export class JoinRequestRefusedException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'JOIN_REQUEST_REFUSED',
      'You can’t request a seat in this league.',
    );
  }
}

export class NotAMemberException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'NOT_A_MEMBER',
      'That player isn’t a member of this league.',
    );
  }
}

export class HandOverRequiredException extends ApiException {
  constructor(leagueName: string) {
    super(
      HttpStatus.CONFLICT,
      'HAND_OVER_REQUIRED',
      `Make another member the commissioner of ${leagueName} first.`,
    );
  }
}

export class InviteLookupLimitException extends ApiException {
  constructor() {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'INVITE_LOOKUP_LIMIT',
      'Too many wrong codes. Try again in an hour.',
    );
  }
}
