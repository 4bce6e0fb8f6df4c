import axios from 'axios';
import { accountEndpoints } from '../../../src/store/api/accountEndpoints';
import { NO_RESPONSE_ERROR } from '../../../src/store/api/apiError';
import { createStore } from '../../../src/store/createStore';
import { VIEWER_CREDENTIALS } from '../../fixtures/account';
import { createFakeServices } from '../../support/createFakeServices';

const { getAccount } = accountEndpoints.endpoints;

function fetchUntilAborted({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

/** Sends a request through axios's own adapter, which enforces the timeout. Returns a getter of its state. */
function sendUnansweredRequest() {
  const services = createFakeServices({
    serverOrigin: 'https://server.invalid',
    httpAdapter: axios.getAdapter('fetch', {
      env: { fetch: fetchUntilAborted },
    }),
  });
  const store = createStore({ services, credentials: VIEWER_CREDENTIALS });
  store.dispatch(getAccount.initiate());
  return () => getAccount.select()(store.getState());
}

it('still waits for a response just before 15 s', async () => {
  const getQuery = sendUnansweredRequest();

  await jest.advanceTimersByTimeAsync(14_999);

  expect(getQuery().status).toBe('pending');
});

it('times out at 15 s', async () => {
  const getQuery = sendUnansweredRequest();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(getQuery().error).toEqual(NO_RESPONSE_ERROR);
});
