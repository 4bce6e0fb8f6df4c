import { Controller, Delete } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { AllowWithoutProfile } from '../auth/access.decorators.js';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { RespondsNoContent } from '../common/responds.decorator.js';
import { AccountsService } from './accounts.service.js';

@ApiTags('accounts')
@Controller('me')
export class AccountsController {
  constructor(private readonly accountsService: AccountsService) {}

  @Delete()
  @AllowWithoutProfile()
  @RespondsNoContent()
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.accountsService.deleteAccount(userId);
  }
}
