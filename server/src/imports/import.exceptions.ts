import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

/** `message` says what the file is and what to import instead. */
export class UnreadableFileException extends ApiException {
  constructor(message: string) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, 'UNREADABLE_FILE', message);
  }
}

export class ImportTooLargeException extends ApiException {
  constructor(
    message = 'That file has over 50,000 results. Split it by year and import each part.',
  ) {
    super(HttpStatus.PAYLOAD_TOO_LARGE, 'IMPORT_TOO_LARGE', message);
  }
}

export class ImportsBusyException extends ApiException {
  constructor() {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'IMPORTS_BUSY',
      'Other imports are running. Try again in a moment.',
    );
  }
}

export class IncompleteImportException extends ApiException {
  constructor() {
    super(
      HttpStatus.UNPROCESSABLE_ENTITY,
      'IMPORT_INCOMPLETE',
      'Answer the questions about this file before you import it.',
    );
  }
}

export class NothingToImportException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'NOTHING_TO_IMPORT',
      'This file has no new sessions, so nothing was added.',
    );
  }
}

export class UnknownAssigneeException extends ApiException {
  constructor() {
    super(
      HttpStatus.UNPROCESSABLE_ENTITY,
      'PLAYER_NOT_IN_LEAGUE',
      'One of the players you chose is not in this league.',
    );
  }
}

export class NotLatestImportException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'NOT_LATEST_IMPORT',
      'Only the latest import can be undone.',
    );
  }
}
