import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** The latest evidence from requests, the socket and the phone's network. */
  isServerReachable: boolean;
  isSocketConnected: boolean;
  isAuthTokenRejected: boolean;
  /** Server time minus phone time. */
  serverTimeOffsetMs: number;
}

const initialState: ConnectionState = {
  isServerReachable: true,
  isSocketConnected: false,
  isAuthTokenRejected: false,
  serverTimeOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    socketConnected(state) {
      state.isSocketConnected = true;
      state.isServerReachable = true;
    },
    socketDisconnected(state) {
      state.isSocketConnected = false;
    },
    serverTimeOffsetMeasured(state, action: PayloadAction<number>) {
      state.serverTimeOffsetMs = action.payload;
      state.isServerReachable = true;
    },
    authTokenRejected(state) {
      state.isAuthTokenRejected = true;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isServerReachable,
    selectIsSocketConnected: state => state.isSocketConnected,
    selectIsAuthTokenRejected: state => state.isAuthTokenRejected,
    selectServerTimeOffsetMs: state => state.serverTimeOffsetMs,
  },
});

export const {
  authTokenRejected,
  reachabilityChanged,
  serverTimeOffsetMeasured,
  socketConnected,
  socketDisconnected,
} = connectionSlice.actions;

export const {
  selectIsAuthTokenRejected,
  selectIsOffline,
  selectIsSocketConnected,
  selectServerTimeOffsetMs,
} = connectionSlice.selectors;
