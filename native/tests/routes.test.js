import { ROLES } from '@election-platform/contract/accounts';
import { directionOf } from '@election-platform/contract/languages';
import { NOTICE_KINDS } from '@election-platform/contract/notice-kinds';
import { screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { I18nManager, Platform } from 'react-native';
import { setPreferences } from '@/lib/preferences';
import { queryClient } from '@/lib/query';
import { launch, ROUTES, signIn } from './support/app';
import { drawingFaults } from './support/drawing-faults';
import { NEWER_VALUE, newerFixtureFor } from './support/fixtures';
import { wipePhone } from './support/phone';
import { refusal, resetStandIn } from './support/stand-in';

const urlOf = (file, parameter = randomUUID) =>
  `/${file}`
    .replaceAll(path.sep, '/')
    .replace(/\/\(.+?\)|(\/index)?\.js$/g, '')
    .replace(/\[.+?\]/g, () => parameter()) || '/';

const routes = readdirSync(ROUTES, { recursive: true }).filter(
  (file) => file.endsWith('.js') && !/_layout|\+native-intent|\.web\.js$/.test(file),
);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

const matching = (shown, pattern) => shown.map(({ text }) => text).filter((text) => pattern.test(text));

/** Gives the texts that show, each as its `element` and `text`. */
async function open(file) {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const notes = jest.spyOn(console, 'log').mockImplementation(() => {});
  await launch(urlOf(file));
  const thrown = errors.mock.calls.flat().filter((logged) => logged instanceof Error);
  // NativeWind says here that it had to remount a view.
  const logged = notes.mock.calls.flat();
  errors.mockRestore();
  notes.mockRestore();

  expect([...thrown, ...logged]).toEqual([]);
  expect(drawingFaults(screen.toJSON())).toEqual([]);
  const shown = screen
    .getAllByText(/[\w\u0600-\u06ff]/)
    .map((element) => ({ element, text: textOf(element) }));
  expect(matching(shown, /undefined|NaN|\[object|Invalid Date|{{/)).toEqual([]);
  return shown;
}

/** A phone that has restarted in this language. */
function speak(language) {
  I18nManager.isRTL = directionOf(language) === 'rtl';
  return setPreferences({ language });
}

beforeEach(() => wipePhone().then(() => speak('en')));
afterEach(() => queryClient.clear());

test.each(routes)('%s shows its data, right to left, to somebody who holds every role', async (file) => {
  await speak('ur');
  await signIn(ROLES);
  for (const { element } of (await open(file)).filter(({ text }) => /^[\u0600-\u06ff]/.test(text)))
    expect(element).toHaveStyle({ writingDirection: 'rtl' });
});

// What follows does not differ between the platforms, so they share it out.
if (Platform.OS === 'ios') {
  test.each(routes)('%s bears a newer server’s fields and values', async (file) => {
    resetStandIn(newerFixtureFor);
    await signIn([...ROLES, NEWER_VALUE]);
    expect(matching(await open(file), new RegExp(NEWER_VALUE))).toEqual([]);
  });
} else {
  test.each(routes)('%s opens for a visitor', async (file) => {
    expect(await open(file)).not.toHaveLength(0);
  });

  test.each(routes)('%s stops loading when the server fails', async (file) => {
    resetStandIn(() => Promise.reject(refusal('unavailable', { retryAfter: '60' })));
    await signIn(ROLES);
    await open(file);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });
}

test('every kind of notification opens a screen that exists', () => {
  const screens = routes.map((file) => urlOf(file, () => ':id'));
  const targets = Object.values(NOTICE_KINDS).map((kind) => kind.path.split('?')[0].replace(/:\w+/g, ':id'));
  expect(targets.filter((target) => !screens.includes(target))).toEqual([]);
});
