import { renderHook, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import '@/lib/i18n';
import { enablePush, startPush, usePushTaps } from '@/lib/push';
import { startSession } from '@/lib/session';
import { sessionOf, wipePhone } from './support/phone';
import { standIn } from './support/stand-in';

jest.mock('expo-device', () => ({ isDevice: true }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project' } } } }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
// Every function of the real package, doing nothing: one that it lacks cannot be called here either.
jest.mock('expo-notifications', () => jest.createMockFromModule('expo-notifications/build/index'));

const permission = (granted, canAskAgain = true) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

beforeEach(async () => {
  jest.clearAllMocks();
  await wipePhone();
  Constants.executionEnvironment = 'standalone';
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[phone]' });
});

test('permission is asked only on request, after Android has its emergency channel', async () => {
  permission(false);
  const stop = startPush();
  await startSession(sessionOf('Ada'));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  let channels;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channels = Notifications.setNotificationChannelAsync.mock.calls.map(([name]) => name);
    permission(true);
  });
  expect(await enablePush()).toBe('on');
  expect(channels).toEqual(Platform.select({ ios: [], android: ['default', 'emergency'] }));
  expect(standIn.registerDevice.mock.calls[0][0]).toEqual({
    token: 'ExponentPushToken[phone]',
    platform: Platform.OS,
  });
  stop();
});

test("the phone is registered again for the next user's session", async () => {
  permission(true);
  const stop = startPush();
  await startSession(sessionOf('Ben'));
  await waitFor(() => expect(standIn.registerDevice).toHaveBeenCalledWith(expect.anything(), 'token-of-Ben'));
  stop();
});

test("after a final refusal the phone's settings open instead", async () => {
  permission(false, false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(await enablePush()).toBe('blocked');
  expect(openSettings).toHaveBeenCalled();
});

test('Expo Go is never asked for a token', async () => {
  Constants.executionEnvironment = 'storeClient';
  expect(await enablePush()).toBe('unavailable');
  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is handled once', () => {
  let last = { notification: { request: { content: { data: { subjectId: 'report' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => last);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (last = null));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
  const onTap = jest.fn();
  renderHook(() => usePushTaps(onTap)).unmount();
  renderHook(() => usePushTaps(onTap));
  expect(onTap.mock.calls).toEqual([[{ subjectId: 'report' }]]);
});
