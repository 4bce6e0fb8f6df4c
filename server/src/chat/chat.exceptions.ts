import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class MessageNotFoundException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'MESSAGE_NOT_FOUND',
      'That message is no longer here.',
    );
  }
}

export class AuthorOnlyException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'AUTHOR_ONLY',
      'You can only delete your own messages.',
    );
  }
}
