import { act, screen } from '@testing-library/react-native';
import type { FakeServer } from './FakeServer';

/** Makes `server` unreachable and waits for the screen's offline banner, which a sheet may cover. */
export async function loseConnection(server: FakeServer) {
  await act(async () => void server.setReachable(false));
  await screen.findByText('You’re offline', { includeHiddenElements: true });
}
