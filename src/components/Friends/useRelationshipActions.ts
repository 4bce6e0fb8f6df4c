import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { useUnblockPlayerMutation } from '../../store/api/blockEndpoints';
import {
  useAcceptFriendRequestMutation,
  useDeleteFriendRequestMutation,
  useSendFriendRequestMutation,
} from '../../store/api/friendEndpoints';
import type {
  RelatedPlayer,
  Relationship,
} from '../../store/api/generated/friends';
import { isDoubleTap } from '../../utils/isDoubleTap';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';

/** Gives every row the start time of the latest action in any row. */
const SHARED_RESULT = { fixedCacheKey: 'relationshipAction' };

interface ActionDefinition {
  label: string;
  /** Replaces `label` in a list row. Null leaves only the icon. */
  shortLabel: string | null;
  icon: LucideIcon;
  variant: 'primary' | 'secondary';
  mutation: 'sendRequest' | 'acceptRequest' | 'deleteRequest' | 'unblockPlayer';
  successMessage: string;
}

export interface RelationshipAction extends ActionDefinition {
  isDisabled: boolean;
  isSubmitting: boolean;
  onPress(): void;
}

const ACTIONS_BY_RELATIONSHIP: Record<Relationship, ActionDefinition[]> = {
  self: [],
  friend: [],
  none: [
    {
      label: 'Add friend',
      shortLabel: 'Add',
      icon: UserPlus,
      variant: 'primary',
      mutation: 'sendRequest',
      successMessage: 'Friend request sent',
    },
  ],
  requestSent: [
    {
      label: 'Cancel request',
      shortLabel: 'Cancel',
      icon: X,
      variant: 'secondary',
      mutation: 'deleteRequest',
      successMessage: 'Request withdrawn',
    },
  ],
  requestReceived: [
    {
      label: 'Decline',
      shortLabel: null,
      icon: X,
      variant: 'secondary',
      mutation: 'deleteRequest',
      successMessage: 'Request declined',
    },
    {
      label: 'Accept',
      shortLabel: null,
      icon: Check,
      variant: 'primary',
      mutation: 'acceptRequest',
      successMessage: 'You’re now friends',
    },
  ],
  blocked: [
    {
      label: 'Unblock',
      shortLabel: 'Unblock',
      icon: Undo2,
      variant: 'secondary',
      mutation: 'unblockPlayer',
      successMessage: 'Player unblocked',
    },
  ],
};

/** The one-tap actions that the viewer's relationship to `player` allows. */
export function useRelationshipActions(
  player: RelatedPlayer,
): RelationshipAction[] {
  const isOffline = useIsOffline();
  const [sendRequest, { startedTimeStamp: lastActionTimeMs = 0 }] =
    useSendFriendRequestMutation(SHARED_RESULT);
  const [acceptRequest] = useAcceptFriendRequestMutation(SHARED_RESULT);
  const [deleteRequest] = useDeleteFriendRequestMutation(SHARED_RESULT);
  const [unblockPlayer] = useUnblockPlayerMutation(SHARED_RESULT);
  const [pendingAction, setPendingAction] = useState<ActionDefinition | null>(
    null,
  );
  const mutations = {
    sendRequest,
    acceptRequest,
    deleteRequest,
    unblockPlayer,
  };

  const handlePress = async (action: ActionDefinition): Promise<void> => {
    // An action replaces its button, so a double tap would land on Cancel or on the next player's button.
    if (isDoubleTap(lastActionTimeMs)) {
      return;
    }
    setPendingAction(action);
    const { error } = await mutations[action.mutation]({ userId: player.id });
    setPendingAction(null);
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showSuccessToast(action.successMessage);
    }
  };

  return ACTIONS_BY_RELATIONSHIP[player.relationship].map(action => ({
    ...action,
    isDisabled: isOffline || pendingAction !== null,
    isSubmitting: action === pendingAction,
    onPress: () => handlePress(action),
  }));
}
