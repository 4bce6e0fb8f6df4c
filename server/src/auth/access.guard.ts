import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RequiredAccess } from './access.decorators.js';
import {
  AdminRequiredException,
  ProfileRequiredException,
  SignInRequiredException,
} from './auth.exceptions.js';
import { getRequestUser } from './current-user.decorator.js';

/** Denies by default: a route needs a token and a profile unless it declares otherwise. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const accessLevel =
      this.reflector.getAllAndOverride(RequiredAccess, [
        context.getHandler(),
        context.getClass(),
      ]) ?? 'player';
    if (accessLevel === 'public') {
      return true;
    }

    const user = getRequestUser(context);
    if (!user) {
      throw new SignInRequiredException();
    }
    if (accessLevel !== 'account' && !user.hasProfile) {
      throw new ProfileRequiredException();
    }
    if (accessLevel === 'admin' && !user.isAdmin) {
      throw new AdminRequiredException();
    }
    return true;
  }
}
