import { parseInviteCode } from '@homefelt/domain';
import { Controller, Get, Header, Param } from '@nestjs/common';
import { ApiOkResponse, ApiProduces, ApiTags } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { renderBrokenLinkPage, renderJoinPage } from './join-page.js';

@ApiTags('joinPage')
@Controller('join')
export class JoinPageController {
  /** Never looks the code up: a public page that did would bypass the limit on guesses. */
  @Get(':inviteCode')
  @Public()
  @Header('Content-Type', 'text/html; charset=utf-8')
  @ApiProduces('text/html')
  @ApiOkResponse({ type: String })
  getJoinPage(@Param('inviteCode') inviteText: string): string {
    const inviteCode = parseInviteCode(inviteText);
    return inviteCode ? renderJoinPage(inviteCode) : renderBrokenLinkPage();
  }
}
