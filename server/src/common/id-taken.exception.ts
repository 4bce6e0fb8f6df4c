import { HttpStatus } from '@nestjs/common';
import { ApiException } from './api.exception.js';

/** A client-generated id is already stored, and not by an earlier attempt at the same write. */
export class IdTakenException extends ApiException {
  constructor() {
    super(HttpStatus.CONFLICT, 'ID_TAKEN', 'That wasn’t saved. Try again.');
  }
}
