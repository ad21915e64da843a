import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { api, errorMessage } from '@/lib/api';
import '@/lib/i18n';
import { queryClient, QueryProvider, refreshAll, useAction, useCall } from '@/lib/query';
import { endSession, restoreSession, startSession, useSession } from '@/lib/session';
import { sessionOf, wipePhone } from './support/phone';
import { NO_REPLY, refusal, standIn } from './support/stand-in';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const ada = sessionOf('Ada');
const show = (hook) => renderHook(hook, { wrapper: QueryProvider });
async function settle() {
  for (let second = 0; second < 5; second++) await act(() => jest.advanceTimersByTimeAsync(1000));
}
const onDisk = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

jest.useFakeTimers();
beforeEach(async () => {
  queryClient.clear();
  await wipePhone();
  await startSession(ada);
});
afterEach(settle);

test('the token is kept in the secure store alone, and the session reopens without the network', async () => {
  useSession.setState({ ready: false, user: null, token: null });
  await restoreSession();

  expect(useSession.getState()).toMatchObject({ ready: true, ...ada });
  expect(await onDisk()).not.toContain(ada.token);
});

test('a token that the keychain kept through an uninstall signs nobody in', async () => {
  await AsyncStorage.clear();
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ ready: true, user: null, token: null });
});

test('a mistyped password keeps the session, and a refused token ends it', async () => {
  standIn.getMe
    .mockRejectedValueOnce(refusal('wrong_sign_in'))
    .mockRejectedValueOnce(refusal('sign_in_needed'));
  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().user).toEqual(ada.user);

  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ user: null, expired: true });
  expect(global.keychain.size).toBe(0);
});

test('errors are put in plain words, never those of an exception', async () => {
  standIn.getMe.mockRejectedValueOnce(NO_REPLY).mockRejectedValueOnce(refusal('not_allowed'));
  expect(await api.getMe().catch(errorMessage)).toMatch(/Check your connection/);
  expect(await api.getMe().catch(errorMessage)).toMatch(/not allowed/);
  expect(errorMessage(new TypeError('x is undefined'))).toBe('That did not work. Try again.');
});

test('what was read opens again after two restarts in airplane mode', async () => {
  standIn.countUnread.mockResolvedValueOnce({ count: 7 }).mockRejectedValue(NO_REPLY);
  for (const offline of [undefined, true, true]) {
    const { result, unmount } = show(() => useCall('countUnread'));
    await settle();
    expect(result.current.data).toEqual({ count: 7 });
    expect(result.current.error?.offline).toBe(offline);
    unmount();
    queryClient.clear();
  }
});

test('the stored replies never outgrow what Android can read back', async () => {
  show(() => null);
  await settle();
  for (let page = 0; page < 50; page++)
    queryClient.setQueryData(['list', { page }, null], '選'.repeat(100_000));
  await settle();

  const size = Buffer.byteLength(await AsyncStorage.getItem('read-cache'));
  expect(size).toBeGreaterThan(1_000_000);
  expect(size).toBeLessThan(2_000_000);
});

test.each([
  ['signing out', () => endSession()],
  ['losing access', () => standIn.countUnread.mockRejectedValue(refusal('not_allowed')) && refreshAll()],
])('%s takes a private reply off the screen and the disk', async (_, happen) => {
  standIn.countUnread.mockResolvedValue({ count: 'private' });
  const { result } = show(() => useCall('countUnread'));
  await settle();
  expect(await onDisk()).toContain('private');

  await act(happen);
  await settle();
  expect(result.current.data).toBeUndefined();
  expect(await onDisk()).not.toContain('private');
});

test('a write tried again after a lost reply keeps its id, and refreshes the screen once it lands', async () => {
  standIn.createTeam.mockRejectedValueOnce(NO_REPLY);
  const { result } = show(() => ({ read: useCall('countUnread'), write: useAction('createTeam') }));
  await settle();
  standIn.countUnread.mockResolvedValue({ count: 9 });
  for (let press = 0; press < 3; press++) {
    await act(() => result.current.write.mutateAsync({ name: 'North' }).catch(() => {}));
  }

  const [first, second, third] = standIn.createTeam.mock.calls.map(([{ id }]) => id);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
  await waitFor(() => expect(result.current.read.data).toEqual({ count: 9 }));
});
