import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import {
  type LeaguePlayer,
  leaguePlayerSchema,
} from '../memberships/league-player.schemas.js';
import { GuestLinkService } from './guest-link.service.js';
import {
  type CreateGuestRequest,
  createGuestRequestSchema,
  type Guest,
  guestSchema,
  type LinkGuestRequest,
  linkGuestRequestSchema,
} from './guest.schemas.js';
import { GuestsService } from './guests.service.js';

@ApiTags('guests')
@Controller('leagues/:leagueId/guests')
export class GuestsController {
  constructor(
    private readonly guestsService: GuestsService,
    private readonly guestLinkService: GuestLinkService,
  ) {}

  @Get()
  @Responds(guestSchema.array())
  listGuests(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<Guest[]> {
    return this.guestsService.listGuests(userId, leagueId);
  }

  @Post()
  @Responds(leaguePlayerSchema, HttpStatus.CREATED)
  createGuest(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: createGuestRequestSchema }) request: CreateGuestRequest,
  ): Promise<LeaguePlayer> {
    return this.guestsService.createGuest(userId, leagueId, request);
  }

  @Post(':guestId/link')
  @RespondsNoContent()
  linkGuest(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @IdParam('guestId') guestId: string,
    @Body({ schema: linkGuestRequestSchema })
    { membershipId }: LinkGuestRequest,
  ): Promise<void> {
    return this.guestLinkService.linkGuest(userId, {
      leagueId,
      guestId,
      membershipId,
    });
  }
}
