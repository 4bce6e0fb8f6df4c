import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createDisplay } from '../../../src/services/native/display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('native display', () => {
  it('stops the phone from locking', () => {
    createDisplay().keepAwake();

    expect(activateKeepAwake).toHaveBeenCalled();
  });

  it('lets the phone lock after the last release', () => {
    const releaseDisplay = createDisplay().keepAwake();

    releaseDisplay();

    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  it('stays awake while a second caller has not released it', () => {
    const display = createDisplay();
    const releaseDisplay = display.keepAwake();
    display.keepAwake();

    releaseDisplay();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});
