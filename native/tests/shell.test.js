import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';
import { toast, useConfirm } from '@/components';
import { queryClient } from '@/lib/query';
import { endSession } from '@/lib/session';
import { palettes } from '@/lib/theme/palette';
import { launch, run, settle, signIn } from './support/app';
import { tray } from './support/fake-notifications';
import { wipePhone } from './support/phone';

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const ask = useConfirm;

async function openSheet() {
  await launch('/complaints');
  fireEvent.press(screen.getByLabelText('Filter and sort'));
  await settle();
  expect(modals()).toHaveLength(1);
}

/** Presses Android's Back as React Native does: the newest listener that answers true takes it. */
function watchBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => run(() => [...listeners].reverse().some((listener) => listener()));
}

beforeEach(async () => {
  await wipePhone();
  await signIn();
});
afterEach(() => queryClient.clear());

test('a push that launched the app opens its subject, with Home behind it', async () => {
  const subjectId = randomUUID();
  tray.tap({ kind: 'petition.filed', subjectId });
  await launch('/');
  expect(screen).toHavePathname(`/complaints/${subjectId}`);

  await run(router.back);
  expect(screen).toHavePathname('/');
});

test('a link that launched the app opens its screen, with Home behind it', async () => {
  await launch('/news');
  expect(screen).toHavePathname('/news');

  await run(router.back);
  expect(screen).toHavePathname('/');
});

test('a toast shows in its own colours above an open sheet', async () => {
  await openSheet();
  await run(() => toast('Could not save', 'danger'));
  expect(within(modals()[0]).getByText('Could not save')).toHaveStyle({ color: palettes.light.onBrand });
});

test('a question over an open sheet can be answered, with no second modal on iOS', async () => {
  await openSheet();
  let answer;
  await run(() => (answer = ask()({ title: 'Remove it?', action: 'Remove' })));
  expect(modals()).toHaveLength(Platform.select({ ios: 1, android: 2 }));

  fireEvent.press(within(modals().at(-1)).getByText('Remove'));
  expect(await answer).toBe(true);
  expect(modals()).toHaveLength(1);
});

test('a question asked as a sheet closes waits on iOS until the sheet has gone', async () => {
  await openSheet();
  await act(async () => {
    modals()[0].props.onRequestClose();
    ask()({ title: 'Remove it?' });
  });
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(modals()).toHaveLength(Platform.select({ ios: 0, android: 1 }));

  await settle();
  fireEvent.press(within(modals()[0]).getByText('Cancel'));
  expect(modals()).toHaveLength(0);
});

test('an open sheet does not cover the screen that a push opens', async () => {
  await openSheet();
  await run(() => tray.tap({ kind: 'petition.filed', subjectId: randomUUID() }));
  expect(modals()).toHaveLength(0);
});

test("going back in a wizard returns one step, by Android's Back as by the arrow", async () => {
  const pressBack = watchBack();
  await launch('/surveys');
  await run(() => router.push('/complaints/new'));
  fireEvent.changeText(screen.getByLabelText(/^Title/), 'No water since Monday');
  fireEvent.press(screen.getByText('Water'));
  await run(() => fireEvent.press(screen.getByText(/^Next/)));
  expect(screen.getByLabelText('Step 2 of 3')).toBeTruthy();

  await (Platform.OS === 'android' ? pressBack() : run(() => fireEvent.press(screen.getByLabelText('Back'))));
  expect(screen.getByLabelText('Step 1 of 3')).toBeTruthy();
});

test('a form shrinks to stay above the keyboard', async () => {
  await launch('/complaints/new');
  const frame = () =>
    screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .at(-1)
      .find(({ type }) => type === 'View');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await run(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const event = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await run(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } }));

  expect(frame()).toHaveStyle({ paddingBottom: 300 });
});

test('a phone’s screen reader is told when a form was not sent', async () => {
  await endSession();
  await launch('/sign-in');
  await run(() => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Some answers need another look.',
  );
});
