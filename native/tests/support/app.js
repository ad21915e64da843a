import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { startSession } from '@/lib/session';
import { sessionOf } from './phone';
import { standIn } from './stand-in';

export const ROUTES = path.join(__dirname, '../../src/app');

/** One round for the session, and more for reads that depend on one another. */
export async function settle() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function run(action) {
  await act(async () => void action());
  await settle();
}

/** Presses the topmost thing with this text. */
export const press = (text) => run(() => fireEvent.press(screen.getAllByText(text).at(-1)));

export async function signIn(roles) {
  const session = sessionOf('Ada', roles);
  standIn.getMe.mockResolvedValue(session.user);
  await startSession(session);
  return session;
}

/** Launches the whole app on an address. Timers are fake from here on. */
export async function launch(initialUrl) {
  renderRouter(ROUTES, { initialUrl });
  await settle();
}
