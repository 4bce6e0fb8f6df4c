import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class GuestNotFoundException extends ApiException {
  constructor() {
    super(HttpStatus.NOT_FOUND, 'GUEST_NOT_FOUND', 'No guest found.');
  }
}

export class GuestNameTakenException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'GUEST_NAME_TAKEN',
      'This league already has a guest with that name.',
    );
  }
}

export class GuestInOpenSessionException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'GUEST_IN_OPEN_SESSION',
      'This guest is in the live session. Link them once it has ended.',
    );
  }
}

export class SharedSessionException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'SHARED_SESSION',
      'They both played in the same session, so they can’t be the same person.',
    );
  }
}
