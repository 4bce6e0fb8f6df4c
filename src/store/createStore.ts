import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { retainOfflineResponses } from '../offline/retainOfflineResponses';
import { serverApi } from './api/serverApi';
import { addAccountListeners } from './listeners/accountListeners';
import { addChatListeners } from './listeners/chatListeners';
import { addCommunityListeners } from './listeners/communityListeners';
import { addLeagueListeners } from './listeners/leagueListeners';
import { addMirrorListeners } from './listeners/mirrorListeners';
import { addPlayerListeners } from './listeners/playerListeners';
import { addPlayListeners } from './listeners/playListeners';
import { addSessionListeners } from './listeners/sessionListeners';
import { connectionSlice } from './slices/connectionSlice';
import { writeQueueSlice } from './slices/writeQueueSlice';
import type { StoreDependencies } from './storeDependencies';

const rootReducer = combineSlices(serverApi, connectionSlice, writeQueueSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;

/**
 * A store belongs to one sign-in, so nothing that it caches or queues can
 * reach the next user of the phone.
 */
export function createStore(dependencies: StoreDependencies): AppStore {
  const { middleware: listenerMiddleware, startListening } =
    createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
      extra: dependencies,
      onError: error => dependencies.services.crashReporter.recordError(error),
    });
  addAccountListeners(startListening);
  addChatListeners(startListening);
  addCommunityListeners(startListening);
  addLeagueListeners(startListening);
  addMirrorListeners(startListening);
  addPlayerListeners(startListening);
  addPlayListeners(startListening);
  addSessionListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware, retainOfflineResponses)
        .concat(serverApi.middleware),
  });
}
