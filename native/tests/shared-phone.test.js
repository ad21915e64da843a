import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { forgetDraftsOnSignOut, useDraft } from '@/lib/drafts';
import '@/lib/i18n';
import { expireSession, startSession, useSession } from '@/lib/session';
import { signOut, startSignOuts } from '@/lib/session/sign-outs';
import { filesIn, pickedPhoto, sessionOf, wipePhone } from './support/phone';
import { NO_REPLY, refusal, standIn } from './support/stand-in';

const [ada, ben] = [sessionOf('Ada'), sessionOf('Ben')];
const wait = (seconds = 1) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const draftKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft.'));

jest.useFakeTimers();
afterAll(forgetDraftsOnSignOut());
beforeEach(async () => {
  await wipePhone();
  await startSession(ada);
});

test('a draft and its photos go with the session, and a late save does not bring them back', async () => {
  const { save } = renderHook(() => useDraft('complaint')).result.current;
  const values = { title: 'Private', photos: [pickedPhoto('a face')] };
  await act(() => save(values));
  expect(filesIn(Paths.document)).toHaveLength(1);

  await act(() => expireSession(ada.token));
  await act(() => save(values));
  expect([await draftKeys(), filesIn(Paths.document)]).toEqual([[], []]);
});

test("signing in removes the drafts that others left, and keeps one's own", async () => {
  const draft = JSON.stringify({ format: 1, values: { title: 'Mine' } });
  await AsyncStorage.multiSet([ada, ben].map(({ user }) => [`draft.${user.id}.complaint`, draft]));
  await startSession(ben);
  const { result } = renderHook(() => useDraft('complaint'));
  await wait();
  expect([result.current.draft, await draftKeys()]).toEqual([
    { title: 'Mine' },
    [`draft.${ben.user.id}.complaint`],
  ]);
});

test("a sign-out with no signal is sent until the server has it, and spares the next person's session", async () => {
  standIn.logout
    .mockRejectedValueOnce(NO_REPLY)
    .mockRejectedValueOnce({ status: 200 })
    .mockRejectedValue(refusal('sign_in_needed'));
  const stop = startSignOuts();
  await wait();
  await signOut();
  await startSession(ben);
  await wait(600);
  stop();

  expect(standIn.logout.mock.calls.map(([, token]) => token)).toEqual(Array(3).fill(ada.token));
  expect([useSession.getState().token, ...global.keychain.values()]).toEqual([ben.token, ben.token]);
});
