import { ROLES } from '@election-platform/contract/accounts';
import { NOTICE_KINDS } from '@election-platform/contract/notice-kinds';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { queryClient } from '@/lib/query';
import { startSession } from '@/lib/session';
import { sessionOf, wipePhone } from './support/phone';
import { standIn } from './support/stand-in';

const ROUTES = path.join(__dirname, '../src/app');

const urlOf = (file, parameter = randomUUID) =>
  `/${file}`
    .replaceAll(path.sep, '/')
    .replace(/\/\(.+?\)|(\/index)?\.js$/g, '')
    .replace(/\[.+?\]/g, () => parameter()) || '/';

const routes = readdirSync(ROUTES, { recursive: true }).filter(
  (file) => file.endsWith('.js') && !/_layout|\+native-intent|\.web\.js$/.test(file),
);

async function open(file) {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter(ROUTES, { initialUrl: urlOf(file) });
  // One round for the session, and more for reads that depend on one another.
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(100));
  const thrown = errors.mock.calls.flat().filter((logged) => logged instanceof Error);
  errors.mockRestore();

  expect(thrown).toEqual([]);
  expect(screen.queryAllByText(/\w/)).not.toHaveLength(0);
  expect(
    screen.queryAllByText(/undefined|NaN|\[object|Invalid Date|{{/).map(({ children }) => children),
  ).toEqual([]);
}

beforeEach(wipePhone);
afterEach(() => queryClient.clear());

test.each(routes)('%s shows its data to somebody who holds every role', async (file) => {
  const session = sessionOf('Ada', ROLES);
  standIn.getMe.mockResolvedValue(session.user);
  await startSession(session);
  await open(file);
});

test.each(routes)('%s opens for a visitor', open);

test('every kind of notification opens a screen that exists', () => {
  const screens = routes.map((file) => urlOf(file, () => ':id'));
  const targets = Object.values(NOTICE_KINDS).map((kind) => kind.path.split('?')[0].replace(/:\w+/g, ':id'));
  expect(targets.filter((target) => !screens.includes(target))).toEqual([]);
});
