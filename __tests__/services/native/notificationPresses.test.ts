import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationPresses } from '../../../src/services/native/notificationPresses';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const LINK = 'homefelt://feed';
const PRESS = {
  notification: { id: 'notification', data: { url: LINK } },
  pressAction: { id: 'default' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: PRESS };

const mockNotifee = jest.mocked(notifee);

function createTestPresses(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const presses = createNotificationPresses();
  const [[emitForegroundEvent]] = mockNotifee.onForegroundEvent.mock.calls;
  const [[emitBackgroundEvent]] = mockNotifee.onBackgroundEvent.mock.calls;
  return { presses, emitForegroundEvent, emitBackgroundEvent };
}

beforeEach(() => jest.clearAllMocks());

describe('native notification presses', () => {
  it.each([
    [LINK, PRESS],
    [null, null],
  ])('has the initial URL %p on Android', async (expectedUrl, initialPress) => {
    const { presses } = createTestPresses('android');
    mockNotifee.getInitialNotification.mockResolvedValue(initialPress);

    expect(await presses.getInitialUrl()).toBe(expectedUrl);
  });

  it('returns the initial URL only once on Android', async () => {
    const { presses } = createTestPresses('android');
    mockNotifee.getInitialNotification.mockResolvedValue(PRESS);

    await presses.getInitialUrl();

    expect(await presses.getInitialUrl()).toBeNull();
  });

  it('does not return a reported press as the initial URL on Android', async () => {
    const { presses, emitForegroundEvent } = createTestPresses('android');
    mockNotifee.getInitialNotification.mockResolvedValue(PRESS);
    presses.subscribeToPress(jest.fn());

    emitForegroundEvent(PRESS_EVENT);

    expect(await presses.getInitialUrl()).toBeNull();
  });

  it('reports a press that arrives in the background', async () => {
    const listener = jest.fn();
    const { presses, emitBackgroundEvent } = createTestPresses('android');
    presses.subscribeToPress(listener);

    await emitBackgroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith(LINK);
  });

  it('keeps the press that launched the app on iOS for the first subscriber', () => {
    const listener = jest.fn();
    const { presses, emitForegroundEvent } = createTestPresses('ios');
    emitForegroundEvent(PRESS_EVENT);

    presses.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledWith(LINK);
  });

  it('ignores a dismissal', () => {
    const listener = jest.fn();
    const { presses, emitForegroundEvent } = createTestPresses('ios');
    presses.subscribeToPress(listener);

    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });
});
