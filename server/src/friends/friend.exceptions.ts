import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api.exception.js';

export class PlayerNotFoundException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'PLAYER_NOT_FOUND',
      'This player is no longer on Homefelt.',
    );
  }
}

export class OwnAccountException extends ApiException {
  constructor() {
    super(
      HttpStatus.BAD_REQUEST,
      'OWN_ACCOUNT',
      'Pick a player other than yourself.',
    );
  }
}

export class FriendRequestRefusedException extends ApiException {
  constructor() {
    super(
      HttpStatus.FORBIDDEN,
      'FRIEND_REQUEST_REFUSED',
      'You can’t send this player a friend request.',
    );
  }
}

export class FriendRequestNotFoundException extends ApiException {
  constructor() {
    super(
      HttpStatus.NOT_FOUND,
      'FRIEND_REQUEST_NOT_FOUND',
      'That friend request is no longer open.',
    );
  }
}
