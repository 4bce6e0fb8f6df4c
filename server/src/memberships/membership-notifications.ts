import type { League } from '../leagues/league.entity.js';
import type { NotificationContent } from '../notifications/notifications.service.js';
import type { User } from '../users/user.entity.js';

export function describeJoinRequest(
  league: League,
  requester: User,
): NotificationContent {
  return {
    kind: 'joinRequested',
    title: 'Join request',
    body: `${requester.displayName} wants a seat in ${league.name}.`,
    link: `homefelt://leagues/${league.id}/settings`,
    actorId: requester.id,
  };
}

export function describeApproval(league: League): NotificationContent {
  return {
    kind: 'joinApproved',
    title: 'You’re in',
    body: `You have a seat in ${league.name}.`,
    link: `homefelt://leagues/${league.id}`,
  };
}

export function describeDecline(league: League): NotificationContent {
  return {
    kind: 'joinDeclined',
    title: 'No seat this time',
    body: `${league.name} declined your request.`,
    link: 'homefelt://find-a-table',
  };
}

export function describeHandOver(league: League): NotificationContent {
  return {
    kind: 'commissionerAssigned',
    title: 'You’re the commissioner',
    body: `${league.name} is yours to run.`,
    link: `homefelt://leagues/${league.id}/settings`,
  };
}
