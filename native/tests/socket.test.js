import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { queryClient, refreshAfter } from '@/lib/query/client';
import { endSession, startSession, useSession } from '@/lib/session';
import { startSocket, useLiveSubject } from '@/lib/socket';
import { FakeSocket } from './support/fake-socket';
import { sessionOf } from './support/phone';

const ada = sessionOf('Ada');
const latest = () => FakeSocket.all.at(-1);
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const refetch = jest.spyOn(queryClient, 'invalidateQueries');
let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  refetch.mockClear();
  FakeSocket.all = [];
  await startSession(ada);
  stop = startSocket();
  latest().accept();
});
afterEach(async () => {
  stop();
  await wait(5);
});

test('the token goes in the first message, never in the address', () => {
  expect(latest().url).toMatch(/^ws.*\/ws$/);
  expect(latest().sent).toEqual([{ type: 'auth', token: ada.token }]);
});

test('a hundred events in a burst cost two refreshes', async () => {
  for (let event = 0; event < 100; event++) latest().say({ type: 'report.created' });
  await wait(5);
  expect(refetch).toHaveBeenCalledTimes(2);
});

test('after a drop it reconnects, follows the same subjects and refetches what it missed', async () => {
  renderHook(() => useLiveSubject('petition'));
  latest().drop();
  await wait(1);
  latest().accept();

  expect(FakeSocket.all).toHaveLength(2);
  expect(latest().sent).toContainEqual({ type: 'watch', subjectId: 'petition' });
  expect(refetch).toHaveBeenCalled();
});

test('a socket that has gone silent is replaced', async () => {
  await wait(52);
  expect(FakeSocket.all[0].sent).toContainEqual({ type: 'ping' });
  expect(FakeSocket.all).toHaveLength(2);
});

test('being signed out by the server ends the session, with no reconnecting', async () => {
  latest().drop(4401);
  await wait(120);
  expect(useSession.getState().expired).toBe(true);
  expect(FakeSocket.all).toHaveLength(1);
});

test('a visitor can follow a petition', async () => {
  await endSession();
  renderHook(() => useLiveSubject('petition'));
  latest().accept();
  expect(latest().sent[0]).toEqual({ type: 'watch', subjectId: 'petition' });
});

test('the socket rests while the app is in the background', async () => {
  focusManager.setFocused(false);
  await wait(120);
  expect(FakeSocket.all).toMatchObject([{ readyState: 3 }]);
  focusManager.setFocused(true);
  latest().accept();
  expect(FakeSocket.all).toHaveLength(2);
  expect(refetch).toHaveBeenCalled();
});

test('after the restart of a crowded server, it comes back at a moment of its own', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  latest().say({ type: 'pong', reconnectWithinMs: 40_000 });
  latest().drop();
  random.mockRestore();
  await wait(20);
  expect(FakeSocket.all).toHaveLength(1);
  await wait(1);
  expect(FakeSocket.all).toHaveLength(2);
});

describe('what is refetched', () => {
  const READS = {
    petition: ['getComplaint', { complaintId: 'petition' }],
    otherPetition: ['getComplaint', { complaintId: 'otherPetition' }],
    reports: ['listTeamReports', { teamId: 'team' }],
    guide: ['getGuide', { electionId: 'election' }],
    shell: ['getShell', {}],
  };
  const outdated = () =>
    Object.keys(READS).filter((id) => queryClient.getQueryState(READS[id]).isInvalidated);
  beforeEach(() => {
    for (const [id, key] of Object.entries(READS)) queryClient.setQueryData(key, { id, supportCount: 1 });
  });
  afterEach(() => queryClient.clear());

  test('a new report leaves petitions and guides alone', async () => {
    latest().say({ type: 'report.created', subjectId: 'report' });
    await wait(2);
    expect(outdated()).toEqual(['reports', 'shell']);
  });

  test('an event that this app has never heard of refreshes everything', async () => {
    latest().say({ type: 'novelty.made', subjectId: 'novelty' });
    await wait(2);
    expect(outdated()).toEqual(Object.keys(READS));
  });

  test('a petition’s new count is shown with no request', async () => {
    latest().say({
      type: 'petition.updated',
      subjectId: 'petition',
      figures: { supportCount: 7 },
      spreadMs: 4,
    });
    await wait(2);
    expect(queryClient.getQueryData(READS.petition)).toEqual({ id: 'petition', supportCount: 7 });
    expect(queryClient.getQueryData(READS.otherPetition).supportCount).toBe(1);
    expect(outdated()).toEqual([]);
  });

  test('its other changes refetch it alone, once, within the time that the crowd is given', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    for (let event = 0; event < 4; event++) {
      latest().say({ type: 'petition.updated', subjectId: 'petition', spreadMs: 20_000 });
      await wait(2);
    }
    random.mockRestore();
    expect(outdated()).toEqual([]);
    await wait(3);
    expect(outdated()).toEqual(['petition']);
    queryClient.setQueryData(READS.petition, { id: 'petition' });
    await wait(10);
    expect(outdated()).toEqual([]);
  });

  test('a support leaves reports and guides alone', async () => {
    await refreshAfter('supportComplaint');
    expect(outdated()).toEqual(['petition', 'otherPetition']);
  });
});
