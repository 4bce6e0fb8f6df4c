import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class InvalidCodeException extends ApiException {
  constructor() {
    super(HttpStatus.UNAUTHORIZED, 'INVALID_CODE', 'Code not valid');
  }
}

export class ResendTooSoonException extends ApiException {
  constructor() {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'RESEND_TOO_SOON',
      'We just sent you a code. Wait 30 seconds before asking for another.',
    );
  }
}

export class TooManyCodesException extends ApiException {
  constructor() {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'TOO_MANY_CODES',
      'Too many codes for this email. Try again in an hour.',
    );
  }
}

export class TooManyFailuresException extends ApiException {
  constructor() {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'TOO_MANY_FAILURES',
      'Too many wrong codes. Try again tomorrow.',
    );
  }
}

export class SignInRequiredException extends ApiException {
  constructor() {
    super(HttpStatus.UNAUTHORIZED, 'SIGN_IN_REQUIRED', 'Sign in to continue.');
  }
}

export class ProfileRequiredException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'PROFILE_REQUIRED',
      'Pick a display name and a city first.',
    );
  }
}

export class AdminRequiredException extends ApiException {
  constructor() {
    super(HttpStatus.FORBIDDEN, 'ADMIN_REQUIRED', 'Only admins can do that.');
  }
}
