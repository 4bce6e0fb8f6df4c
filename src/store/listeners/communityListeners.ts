import { isAnyOf } from '@reduxjs/toolkit';
import { matchEvent } from '../../realtime/realtimeActions';
import { isNotificationScheduled } from '../../utils/scheduledNotifications';
import { generatedApi as friendsApi } from '../api/generated/friends';
import { generatedApi as joinRequestsApi } from '../api/generated/joinRequests';
import { generatedApi as leaguesApi } from '../api/generated/leagues';
import { generatedApi as verificationApi } from '../api/generated/verification';
import { serverApi } from '../api/serverApi';
import type { StartListening } from '../createStore';

const isNotificationCreated = matchEvent('notification.created');

export function addCommunityListeners(startListening: StartListening): void {
  startListening({
    matcher: isNotificationCreated,
    effect: async ({ payload }, { dispatch, extra: { services } }) => {
      // A notification is also the only event that follows an admin's decision about the account.
      dispatch(
        serverApi.util.invalidateTags([
          'Notifications',
          'Verification',
          'Account',
          'Profile',
        ]),
      );

      const { id, title, body, link } = payload.notification;
      const permission = await services.notifications.getPermission();
      const isScheduled = await isNotificationScheduled(services.storage, id);
      if (permission === 'granted' && !isScheduled) {
        await services.notifications.display({ id, title, body, url: link });
      }
    },
  });

  // After each of these the user waits for another person, so the prompt has an evident reason.
  startListening({
    matcher: isAnyOf(
      leaguesApi.endpoints.createLeague.matchFulfilled,
      joinRequestsApi.endpoints.createJoinRequest.matchFulfilled,
      friendsApi.endpoints.sendFriendRequest.matchFulfilled,
      verificationApi.endpoints.requestVerification.matchFulfilled,
    ),
    effect: async (_action, { extra: { services } }) => {
      if ((await services.notifications.getPermission()) === 'undetermined') {
        await services.notifications.requestPermission();
      }
    },
  });
}
