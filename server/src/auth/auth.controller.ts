import { Body, Controller, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { AllowWithoutProfile, Public } from './access.decorators.js';
import { AuthTokensService } from './auth-tokens.service.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type Credentials,
  credentialsSchema,
  type VerifyCodeRequest,
  verifyCodeRequestSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import {
  type AuthenticatedUser,
  CurrentUser,
} from './current-user.decorator.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@ApiTags('auth')
@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly authTokensService: AuthTokensService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  @Post('request')
  @Public()
  @RespondsNoContent()
  requestCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
  ): Promise<void> {
    return this.signInCodesService.sendCode(request.email);
  }

  @Post('verify')
  @Public()
  @Responds(credentialsSchema)
  verifyCode(
    @Body({ schema: verifyCodeRequestSchema }) request: VerifyCodeRequest,
  ): Promise<Credentials> {
    return this.authService.verifyCode(request);
  }

  @Post('sign-out')
  @AllowWithoutProfile()
  @RespondsNoContent()
  signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.authTokensService.revokeToken(user);
  }
}
