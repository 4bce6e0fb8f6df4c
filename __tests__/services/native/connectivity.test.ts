import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from '../../../src/services/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

describe('native connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as %p', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    const [[emitState]] = jest.mocked(NetInfo.addEventListener).mock.calls;

    emitState({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });

  it('turns off the probe of a third-party address', () => {
    createConnectivity();

    const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });
});
