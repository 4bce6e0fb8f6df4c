import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { AllowWithoutProfile } from '../auth/access.decorators.js';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import {
  type Account,
  accountSchema,
  type CreateProfileRequest,
  createProfileRequestSchema,
  type EditProfileRequest,
  editProfileRequestSchema,
} from './account.schemas.js';
import { UsersService } from './users.service.js';

@ApiTags('account')
@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @AllowWithoutProfile()
  @Responds(accountSchema)
  getAccount(@CurrentUserId() userId: string): Promise<Account> {
    return this.usersService.getAccount(userId);
  }

  @Post('profile')
  @AllowWithoutProfile()
  @Responds(accountSchema)
  createProfile(
    @CurrentUserId() userId: string,
    @Body({ schema: createProfileRequestSchema }) request: CreateProfileRequest,
  ): Promise<Account> {
    return this.usersService.saveProfile(userId, request);
  }

  @Patch('profile')
  @Responds(accountSchema)
  editProfile(
    @CurrentUserId() userId: string,
    @Body({ schema: editProfileRequestSchema }) request: EditProfileRequest,
  ): Promise<Account> {
    return this.usersService.saveProfile(userId, request);
  }
}
