// What only a phone does, through the whole app's screens down to the edge of each native module.
import { calls } from '@election-platform/contract/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { queryClient } from '@/lib/query';
import { endSession } from '@/lib/session';
import { launch, press, run, signIn } from './support/app';
import { notifications, tray } from './support/fake-notifications';
import { fixtureFor } from './support/fixtures';
import { empty, filesIn, pickedPhoto, sessionOf, wipePhone } from './support/phone';
import { standIn } from './support/stand-in';

jest.mock('expo-device', () => ({ isDevice: true }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const setOnline = (online) => run(() => onlineManager.setOnline(online));

async function signInAsWorker() {
  await signIn();
  const teams = fixtureFor(calls.listTeams.output);
  Object.assign(teams.items[0], { role: 'member', lead: { name: 'Lola', phone: '+44 7400 123456' } });
  standIn.listTeams.mockResolvedValue(teams);
}

beforeEach(async () => {
  await endSession();
  await wipePhone();
  Linking.openURL.mockReset().mockResolvedValue();
  Object.assign(Constants.expoConfig, {
    android: { package: 'org.example.app' },
    extra: { eas: { projectId: 'project' }, androidPush: true },
  });
});
afterEach(() => queryClient.clear());

test('signing in leaves the token in the secure store and nowhere else', async () => {
  const session = sessionOf('Ada');
  standIn.login.mockResolvedValue(session);
  standIn.getMe.mockResolvedValue(session.user);
  await launch('/sign-in');
  type(/e-mail/i, 'ada@example.org');
  type('Password', 'a long password');
  await press('Sign in');

  expect([...global.keychain.values()]).toContain(session.token);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    session.token,
  );
});

test('pushes are turned on in Settings, open their subject when tapped, and stop at sign-out', async () => {
  const { token } = await signIn();
  await launch('/settings/notifications');
  await press('Turn on notifications');
  expect(standIn.registerDevice.mock.calls).toEqual([
    [{ token: 'ExponentPushToken[phone]', platform: Platform.OS }, token],
  ]);

  const subjectId = randomUUID();
  await run(() => tray.tap({ kind: 'task.assigned', subjectId }));
  expect(screen).toHavePathname(`/tasks/${subjectId}`);

  await run(() => router.navigate('/settings'));
  notifications.dismissAllNotificationsAsync.mockClear();
  await press('Sign out');
  await press('Sign out');
  // The server forgets a session's phone along with the session.
  expect(standIn.logout).toHaveBeenCalledWith(expect.anything(), token);
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect([...global.keychain.values()].join()).not.toContain(token);
});

test('only Android needs telling to let emergencies through Do Not Disturb', async () => {
  tray.permission = { granted: true };
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await signIn();
  await launch('/settings/notifications');
  if (Platform.OS === 'ios') return expect(screen.queryByText(/Do Not Disturb/)).toBeNull();
  await press(/Do Not Disturb/);
  return expect(sendIntent.mock.lastCall[1].map(({ value }) => value)).toEqual([
    'org.example.app',
    'emergency',
  ]);
});

test('an invitation’s link opens its terms, with the code taken from the link', async () => {
  await signIn();
  await launch('/join#ABCD-EFGH-JKMN');
  expect(standIn.previewInvitation.mock.lastCall[0]).toEqual({ code: 'ABCD-EFGH-JKMN' });
});

test('a new member’s invitation opens in the phone’s SMS composer', async () => {
  await signIn();
  const seat = { phone: '+447400123456', joinUrl: 'https://vote.example.org/join#CODE' };
  standIn.addMember.mockResolvedValue({ ...fixtureFor(calls.addMember.output), ...seat });
  await launch(`/teams/${randomUUID()}/add`);
  type('Name', 'Wale');
  type('Phone number', seat.phone);
  await press('Add and get a join code');
  await press('Send by text message');

  const [to, body] = Linking.openURL.mock.lastCall[0].split(
    Platform.select({ ios: '&body=', android: '?body=' }),
  );
  expect(to).toBe(`sms:${seat.phone}`);
  expect(decodeURIComponent(body)).toContain(seat.joinUrl);
});

test('an emergency with no signal offers the dialler, with the lead’s number', async () => {
  await signInAsWorker();
  await launch('/reports/new?type=emergency');
  await setOnline(false);
  await press(/Lola.*7400/);
  await setOnline(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447400123456');
});

const picked = (content) => ({ assets: [{ ...pickedPhoto(content), width: 640, height: 480 }] });

function allowCamera() {
  ImageManipulator.manipulate = (uri) => ({
    renderAsync: async () => ({ saveAsync: async () => ({ uri }), release() {} }),
    release() {},
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
}

test('a photo taken while Android ended the app returns to its own form, and to no other', async () => {
  allowCamera();
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await signInAsWorker();
  await launch('/reports/new');
  await press('Take photo');
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue(picked('taken'));
  await launch('/reports/new?type=emergency');
  expect(screen.queryAllByLabelText('Remove photo 1')).toHaveLength(0);
  screen.unmount();
  await launch('/reports/new');
  expect(screen.queryAllByLabelText('Remove photo 1')).toHaveLength(Platform.select({ android: 1, ios: 0 }));
});

test('photos from the camera and the picker outlive the cache folder in the queue, and go once sent', async () => {
  allowCamera();
  ImagePicker.launchCameraAsync.mockResolvedValue(picked('taken'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked('chosen'));
  await signInAsWorker();
  await launch('/reports/new');
  await setOnline(false);
  type('What is happening?', 'The queue is long');
  await press('Take photo');
  await press('Add photos');
  await press('Send report');

  empty(Paths.cache);
  const kept = await Promise.all(filesIn(Paths.document).map((file) => file.text()));
  expect(kept.sort()).toEqual(['chosen', 'taken']);
  await setOnline(true);
  await run(() => jest.advanceTimersByTime(30_000));
  expect(standIn.addReportPhotos).toHaveBeenCalledTimes(2);
  expect(filesIn(Paths.document)).toEqual([]);
});

test('an article tapped in the news opens in the app’s own viewer', async () => {
  const article = { ...fixtureFor(calls.getArticle.output), url: 'https://news.example.org/a' };
  standIn.getArticle.mockResolvedValue(article);
  await launch('/news');
  await press(article.title);
  expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({ uri: article.url });
});
