import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { api } from '@/lib/api';
import { useDraft } from '@/lib/drafts';
import { useCallForm } from '@/lib/form';
import '@/lib/i18n';
import { sendOrQueue } from '@/lib/outbox';
import { startSession } from '@/lib/session';
import { empty, filesIn, pickedPhoto, sessionOf, wipePhone } from './support/phone';
import { NO_REPLY, refusal, standIn } from './support/stand-in';

const typed = { name: ' Ada ', email: 'ada@example.org', password: 'long enough', acceptTerms: true };

async function submit(defaultValues, presses = 1) {
  const { result } = renderHook(() => useCallForm('register', { defaultValues }));
  const press = result.current.submit((input) => api.register(input));
  await act(() => Promise.all(Array.from({ length: presses }, press)));
  return result.current;
}

async function openDraft() {
  const { result } = renderHook(() => useDraft('complaint'));
  await waitFor(() => expect(result.current.ready).toBe(true));
  return result.current;
}

beforeEach(wipePhone);

test("the contract's problem shows beside its field, and nothing is sent", async () => {
  const form = await submit({ ...typed, password: 'short' });
  expect(form.getFieldState('password').error.message).toBe('Use at least 8 characters.');
  expect(standIn.register).not.toHaveBeenCalled();
});

test("the server's problem shows beside its field, with the typed text kept", async () => {
  standIn.register.mockRejectedValue(refusal('invalid_input', { fields: { email: 'Taken' } }));
  const form = await submit(typed);
  expect(form.getFieldState('email').error.message).toBe('Taken');
  expect(form.getValues()).toEqual(typed);
});

test('three fast presses send once, and a lost connection shows on the form', async () => {
  standIn.register.mockRejectedValue(NO_REPLY);
  const form = await submit(typed, 3);
  expect(standIn.register.mock.calls).toMatchObject([[{ name: 'Ada' }, null]]);
  expect(form.formError).toMatch(/Check your connection/);
});

test('a draft comes back with its photo, to its author alone, until it is cleared', async () => {
  const ada = sessionOf('Ada');
  await startSession(ada);
  await (await openDraft()).save({ title: 'No water', photos: [pickedPhoto('tap')] });
  empty(Paths.cache);

  await act(() => startSession(sessionOf('Ben')));
  expect((await openDraft()).draft).toBeNull();

  await act(() => startSession(ada));
  const { draft, clear } = await openDraft();
  expect(draft.title).toBe('No water');
  expect(await new File(draft.photos[0].uri).text()).toBe('tap');

  await clear();
  expect((await openDraft()).draft).toBeNull();
  expect(filesIn(Paths.document)).toEqual([]);
});

test("the form's summary goes once the last problem is fixed", async () => {
  const { result } = renderHook(() => useCallForm('register', { defaultValues: { ...typed, password: '' } }));
  await act(result.current.submit(jest.fn()));
  expect(result.current.formError).toMatch(/another look/);

  await act(async () => result.current.setValue('password', typed.password, { shouldValidate: true }));
  expect(result.current.formError).toBeNull();
});

test('a draft is not offered again while the queue holds it, and returns if the server refuses it', async () => {
  await startSession(sessionOf('Ada'));
  const draft = await openDraft();
  const values = { title: 'No water' };
  let refuse;
  standIn.createComplaint.mockReturnValueOnce(new Promise((_resolve, reject) => (refuse = reject)));
  await draft.save(values);
  const sending = sendOrQueue('createComplaint', values, { draft });
  await waitFor(() => expect(standIn.createComplaint).toHaveBeenCalled());
  expect((await openDraft()).draft).toBeNull();

  refuse(refusal('invalid_input'));
  await expect(sending).rejects.toMatchObject({ status: 422 });
  expect((await openDraft()).draft).toEqual(values);

  await sendOrQueue('createComplaint', values, { draft });
  expect((await openDraft()).draft).toBeNull();
});
