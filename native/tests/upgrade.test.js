import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { act, renderHook, screen, waitFor } from 'expo-router/testing-library';
import path from 'node:path';
import { useDraft } from '@/lib/drafts';
import { restoreSession, startSession } from '@/lib/session';
import released from '../../backend/tests/released/1.0.0/phone.json';
import { launch, settle } from './support/app';
import { sessionOf, wipePhone } from './support/phone';
import { standIn } from './support/stand-in';

const worker = released.storage['session-user'];
const unsent = Object.values(released.storage).filter(({ state }) => state === 'pending');
const sent = (call) => standIn[call].mock.calls.map(([input]) => input);

beforeEach(async () => {
  await wipePhone();
  for (const [key, value] of Object.entries(released.keychain)) global.keychain.set(key, value);
  for (const [key, value] of Object.entries(released.storage))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  for (const [name, content] of Object.entries(released.documents)) {
    new Directory(Paths.document, path.dirname(name)).create({ intermediates: true, idempotent: true });
    const file = new File(Paths.document, name);
    file.create();
    file.write(content);
  }
  await restoreSession();
});

test('an updated app sends what the released one queued, with its photos, each as its owner', async () => {
  const uploaded = [];
  standIn.uploadMedia.mockImplementation(async ({ file }) => ({
    url: `/api/media/${uploaded.push(await new File(file.uri).text())}`,
  }));
  await launch('/outbox');
  for (let round = 0; round < 5; round++) await settle();

  const others = unsent.filter(({ userId }) => userId !== worker.id);
  for (const { call, input, userId } of unsent)
    expect(sent(call)).toEqual(userId === worker.id ? [expect.objectContaining(input)] : []);
  expect(uploaded.sort()).toEqual(['gate', 'pipe', 'queue']);
  expect(screen.getByText(/Which entrance\?/)).toBeTruthy();

  const candidate = sessionOf('Candidate');
  await act(() => startSession({ ...candidate, user: { ...candidate.user, id: others[0].userId } }));
  await settle();
  for (const { call, input } of others) expect(sent(call)).toMatchObject([input]);
});

test.each([
  ['/complaints/new', 'A broken street light'],
  ['/reports/new', 'Forty doors so far'],
])('an updated app opens %s on the draft that the released one kept', async (address, text) => {
  await launch(address);
  expect(screen.getByDisplayValue(text)).toBeTruthy();
});

test('a released draft keeps its photo', async () => {
  const { result } = renderHook(() => useDraft('complaint'));
  await waitFor(() => expect(result.current.ready).toBe(true));
  expect(await new File(result.current.draft.photos[0].uri).text()).toBe('lamp');
});
