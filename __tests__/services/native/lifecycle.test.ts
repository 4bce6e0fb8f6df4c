import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from '../../../src/services/native/lifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('native lifecycle', () => {
  it.each<[AppStateStatus[], boolean[]]>([
    [
      ['inactive', 'background', 'active'],
      [false, true],
    ],
    [['inactive', 'active'], []],
  ])('reports the states %j as %j', (states, expectedValues) => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [[, emitState]] = jest.mocked(AppState.addEventListener).mock.calls;

    states.forEach(state => emitState(state));

    expect(listener.mock.calls.flat()).toEqual(expectedValues);
  });
});
