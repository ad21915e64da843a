import { renderHook, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { reminders } from '@/features/guides/reminders';
import { enablePush, startPush, usePushTaps } from '@/lib/push';
import { endSession, startSession } from '@/lib/session';
import { notifications, tray } from './support/fake-notifications';
import { sessionOf, wipePhone } from './support/phone';
import { standIn } from './support/stand-in';

jest.mock('expo-device', () => ({ isDevice: true }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const election = { id: 'general', title: 'General election' };
const keyDate = (id) => ({ id, title: 'Registration closes', remindAt: '2030-04-30T09:00:00.000Z' });
let stop;

beforeEach(async () => {
  jest.clearAllMocks();
  await wipePhone();
  await endSession();
  Constants.executionEnvironment = 'standalone';
  Constants.expoConfig.extra = { eas: { projectId: 'project' }, androidPush: true };
  stop = startPush();
});
afterEach(() => stop());

test('the stand-in offers nothing that expo-notifications lacks', () => {
  const real = Object.keys(jest.requireActual('expo-notifications'));
  expect(real).toEqual(expect.arrayContaining(Object.keys(notifications)));
});

test('permission is asked only on request, after Android has its emergency channel', async () => {
  await startSession(sessionOf('Ada'));
  expect(tray.prompts).toBe(0);

  expect(await enablePush()).toBe('on');
  expect(tray.channels).toEqual(Platform.select({ ios: [], android: ['default', 'emergency'] }));
  expect(standIn.registerDevice.mock.calls[0][0]).toEqual({
    token: 'ExponentPushToken[phone]',
    platform: Platform.OS,
  });
});

test('each user of the phone registers it, and leaves no notification on its screen', async () => {
  tray.permission = { granted: true };
  await startSession(sessionOf('Ben'));
  await waitFor(() => expect(standIn.registerDevice).toHaveBeenCalledWith(expect.anything(), 'token-of-Ben'));

  await endSession();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("after a final refusal the phone's settings open instead", async () => {
  tray.permission = { granted: false, canAskAgain: false };
  expect(await enablePush()).toBe('blocked');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('Expo Go is never asked for a token', async () => {
  Constants.executionEnvironment = 'storeClient';
  expect(await enablePush()).toBe('unavailable');
  expect(notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test('an Android build without Firebase’s file does not promise pushes', async () => {
  Constants.expoConfig.extra.androidPush = false;
  expect(await enablePush()).toBe(Platform.select({ ios: 'on', android: 'unavailable' }));
});

test('the tap that launched the app is handled once', () => {
  const onTap = jest.fn();
  tray.tap({ subjectId: 'report' });
  renderHook(() => usePushTaps(onTap)).unmount();
  renderHook(() => usePushTaps(onTap));
  expect(onTap.mock.calls).toEqual([[{ subjectId: 'report' }]]);
});

test('reminders follow the key dates, on a channel that exists, and go when turned off', async () => {
  expect(await reminders.allow()).toBe(true);
  await reminders.set(election, [keyDate('moved')]);
  await reminders.set(election, [keyDate('a'), keyDate('b')]);

  const trigger = { type: 'date', date: new Date(keyDate().remindAt) };
  expect([...tray.scheduled.values()]).toMatchObject([{ trigger }, { trigger }]);
  if (Platform.OS === 'android')
    expect(tray.channels).toContain(tray.scheduled.get('general/a').trigger.channelId);

  await reminders.set(election, []);
  expect(tray.scheduled.size).toBe(0);
});

test('in a build without pushes, a reminder still shows over the open app and its tap is handled', async () => {
  stop();
  tray.reset();
  Constants.expoConfig.extra = {};
  stop = startPush();
  const onTap = jest.fn();
  renderHook(() => usePushTaps(onTap));
  await reminders.set(election, [keyDate('a')]);
  const request = tray.scheduled.get('general/a');

  expect(await tray.handler.handleNotification({ request })).toMatchObject({ shouldShowBanner: true });
  tray.tap(request.content.data);
  expect(onTap).toHaveBeenCalledWith({ kind: 'keyDate.due', detail: { electionId: 'general' } });
});
