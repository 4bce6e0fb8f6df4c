import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { AuthTokensService } from './auth-tokens.service.js';
import type { AuthenticatedRequest } from './current-user.decorator.js';

const BEARER_HEADER = /^Bearer (\S+)$/i;

/** Attaches the token's user to the request. It refuses nothing, so that rate limits also count invalid tokens. */
@Injectable()
export class AuthenticationGuard implements CanActivate {
  constructor(private readonly authTokensService: AuthTokensService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(BEARER_HEADER)?.[1];
    request.user = token
      ? await this.authTokensService.authenticateToken(token)
      : null;
    return true;
  }
}
