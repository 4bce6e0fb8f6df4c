import { createParamDecorator, type ExecutionContext } from '@nestjs/common';

export interface AuthenticatedUser {
  id: string;
  tokenHash: string;
  hasProfile: boolean;
  isAdmin: boolean;
}

export interface AuthenticatedRequest {
  headers: { authorization?: string };
  user?: AuthenticatedUser | null;
}

export function getRequestUser(
  context: ExecutionContext,
): AuthenticatedUser | null {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().user ?? null;
}

export const CurrentUser = createParamDecorator((_data, context) =>
  getRequestUser(context),
);

export const CurrentUserId = createParamDecorator(
  (_data, context) => getRequestUser(context)?.id,
);
