import { fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { redirectSystemPath } from '@/app/+native-intent';
import { expireSession } from '@/lib/session';
import { launch, run, signIn } from './support/app';
import { wipePhone } from './support/phone';

beforeEach(wipePhone);

test('when the server ends a session, nothing typed is left, and the next person starts from Home', async () => {
  const { token } = await signIn();
  await launch('/');
  await run(() => router.push('/settings/password'));
  await run(() => fireEvent.changeText(screen.getByLabelText('Current password'), 'a secret'));

  await run(() => expireSession(token));
  expect(screen).toHavePathname('/sign-in');
  expect(screen.queryByDisplayValue('a secret', { includeHiddenElements: true })).toBeNull();
  await run(signIn);
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test("a petition's shared link opens its screen, and survives a session that has ended meanwhile", async () => {
  const id = randomUUID();
  const { token } = await signIn();
  await launch(redirectSystemPath({ path: `https://vote.example.org/p/${id}` }));
  await run(() => expireSession(token));
  expect(screen).toHavePathname('/sign-in');
  await run(signIn);
  expect(screen).toHavePathname(`/complaints/${id}`);
});
