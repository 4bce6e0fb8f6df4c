import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import LiveSessionScreen from '../../../src/screens/Session/LiveSessionScreen';
import {
  createLedger,
  createSessionDetail,
  type EntrySpec,
} from '../../fixtures/sessions';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

export const LEDGER_ROUTE = 'GET /sessions/session/entries';
export const CREATE_ROUTE = 'POST /sessions/session/entries';

/** New entries stay pending unless the test answers `CREATE_ROUTE`. */
export function createSessionServer(entries: EntrySpec[] = [], detail = {}) {
  return new FakeServer()
    .reply('GET /sessions/session', createSessionDetail(detail))
    .reply(LEDGER_ROUTE, createLedger(entries))
    .hold(CREATE_ROUTE);
}

export function renderLiveSession(server: FakeServer) {
  return renderScreen(LiveSessionScreen, {
    params: { sessionId: 'session' },
    server,
  });
}

export function findRow(name: string) {
  return screen.findByTestId(`participant-${name}`);
}

export async function pressRow(name: string) {
  await fireEventAsync.press(await findRow(name));
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the first request to `route` and returns its body. */
export async function findRequestBody(server: FakeServer, route: string) {
  await waitFor(() => expect(server.getRequests(route)).not.toEqual([]));
  return server.getRequests(route)[0].body;
}
