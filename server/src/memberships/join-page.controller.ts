import { parseInviteCode } from '@homefelt/domain';
import {
  Controller,
  Get,
  Header,
  HttpStatus,
  Param,
  Res,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/access.decorators.js';
import { renderBrokenLinkPage, renderJoinPage } from './join-page.js';

@ApiExcludeController()
@Controller('join')
export class JoinPageController {
  /** Never looks the code up: a public page that did would bypass the limit on guesses. */
  @Get(':inviteCode')
  @Public()
  @Header('Content-Type', 'text/html; charset=utf-8')
  getJoinPage(
    @Param('inviteCode') inviteText: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): string {
    const inviteCode = parseInviteCode(inviteText);
    if (inviteCode === null) {
      reply.status(HttpStatus.NOT_FOUND);
      return renderBrokenLinkPage();
    }
    return renderJoinPage(inviteCode);
  }
}
