import {
  generatedApi as chatApi,
  type CreateMessageApiArg,
  type DeleteMessageApiArg,
  type SetMessageLikeApiArg,
} from '../store/api/generated/chat';
import {
  generatedApi as entriesApi,
  type CreateEntryApiArg,
  type DeleteEntryApiArg,
  type EditEntryApiArg,
} from '../store/api/generated/entries';
import {
  generatedApi as guestsApi,
  type CreateGuestApiArg,
} from '../store/api/generated/guests';
import {
  generatedApi as trainingApi,
  type UploadTrainingMatchApiArg,
} from '../store/api/generated/training';
import type { AppDispatch } from '../store/createStore';
import type { QueuedWrite } from '../store/slices/writeQueueSlice';

/** A request that the server applies once, however often it arrives. */
export type Write =
  | { kind: 'createEntry'; args: CreateEntryApiArg }
  | { kind: 'editEntry'; args: EditEntryApiArg }
  | { kind: 'deleteEntry'; args: DeleteEntryApiArg }
  | { kind: 'createGuest'; args: CreateGuestApiArg }
  | { kind: 'createMessage'; args: CreateMessageApiArg }
  | { kind: 'deleteMessage'; args: DeleteMessageApiArg }
  | { kind: 'setMessageLike'; args: SetMessageLikeApiArg }
  | { kind: 'uploadTrainingMatch'; args: UploadTrainingMatchApiArg };

/** A tracked mutation stays in the store until it is reset. */
const UNTRACKED = { track: false };

export function sendWrite(
  write: QueuedWrite,
  dispatch: AppDispatch,
): Promise<{ error?: unknown }> {
  switch (write.kind) {
    case 'createEntry': {
      const createEntryRequest = {
        ...write.args.createEntryRequest,
        wasQueuedOffline: write.wasOffline,
      };
      return dispatch(
        entriesApi.endpoints.createEntry.initiate(
          { ...write.args, createEntryRequest },
          UNTRACKED,
        ),
      );
    }
    case 'editEntry':
      return dispatch(
        entriesApi.endpoints.editEntry.initiate(write.args, UNTRACKED),
      );
    case 'deleteEntry':
      return dispatch(
        entriesApi.endpoints.deleteEntry.initiate(write.args, UNTRACKED),
      );
    case 'createGuest':
      return dispatch(
        guestsApi.endpoints.createGuest.initiate(write.args, UNTRACKED),
      );
    case 'createMessage':
      return dispatch(
        chatApi.endpoints.createMessage.initiate(write.args, UNTRACKED),
      );
    case 'deleteMessage':
      return dispatch(
        chatApi.endpoints.deleteMessage.initiate(write.args, UNTRACKED),
      );
    case 'setMessageLike':
      return dispatch(
        chatApi.endpoints.setMessageLike.initiate(write.args, UNTRACKED),
      );
    case 'uploadTrainingMatch':
      return dispatch(
        trainingApi.endpoints.uploadTrainingMatch.initiate(
          write.args,
          UNTRACKED,
        ),
      );
  }
}
