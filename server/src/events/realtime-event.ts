import { z } from 'zod';
import { badgeEventSchemas } from '../badges/badge.events.js';
import { challengeEventSchemas } from '../challenges/challenge.events.js';
import { chatEventSchemas } from '../chat/chat.events.js';
import { friendEventSchemas } from '../friends/friend.events.js';
import { leagueEventSchemas } from '../leagues/league.events.js';
import { matchEventSchemas } from '../matches/match.events.js';
import { notificationEventSchemas } from '../notifications/notification.events.js';
import { presenceEventSchemas } from '../presence/presence.events.js';
import { rundownEventSchemas } from '../rundowns/rundown.events.js';
import { sessionEventSchemas } from '../sessions/session.events.js';

export const realtimeEventSchema = z
  .discriminatedUnion('type', [
    ...badgeEventSchemas,
    ...challengeEventSchemas,
    ...chatEventSchemas,
    ...friendEventSchemas,
    ...leagueEventSchemas,
    ...matchEventSchemas,
    ...notificationEventSchemas,
    ...presenceEventSchemas,
    ...rundownEventSchemas,
    ...sessionEventSchemas,
  ])
  .meta({ id: 'RealtimeEvent' });
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;
