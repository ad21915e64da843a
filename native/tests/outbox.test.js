import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { empty, filesIn, pickedPhoto, sessionOf, wipePhone } from './support/phone';
import { NO_REPLY, refusal, standIn } from './support/stand-in';

const ada = sessionOf('Ada');
const ben = sessionOf('Ben');
let app;

/** Starts the app afresh: only what is on the phone's disk remains. */
async function restart({ online = true } = {}) {
  app?.stop();
  jest.resetModules();
  const { onlineManager } = require('@tanstack/react-query');
  const { startOutbox, flush } = require('@/lib/outbox/sender');
  const { storedItems } = require('@/lib/outbox/store');
  const setOnline = (value) => onlineManager.setOnline(value);
  setOnline(online);
  app = { ...require('@/lib/outbox'), ...require('@/lib/session'), flush, storedItems, setOnline };
  app.stop = startOutbox();
  await app.restoreSession();
  await wait();
}

const wait = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const sent = (name) => standIn[name].mock.calls.map(([input]) => input);
const complain = (title, options) => app.sendOrQueue('createComplaint', { title }, options);
const report = (text, options) => app.sendOrQueue('createReport', { text }, options);
const never = () => new Promise(() => {});

async function reconnect() {
  app.setOnline(true);
  await wait();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await wipePhone();
  await restart({ online: false });
  await app.startSession(ada);
});

test('a complaint filed offline is pending, then is sent on reconnecting and clears', async () => {
  const { id, queued } = await complain('No water');
  expect(queued).toBe(true);
  expect(app.storedItems()).toMatchObject([{ id, state: 'pending' }]);

  await reconnect();
  expect(sent('createComplaint')).toEqual([{ id, title: 'No water' }]);
  expect(app.storedItems()).toEqual([]);
});

test('online, the form gets the reply, or the refusal with nothing left in the queue', async () => {
  await reconnect();
  standIn.createComplaint.mockResolvedValueOnce({ id: 'made' });
  expect(await complain('No water')).toMatchObject({ queued: false, reply: { id: 'made' } });

  standIn.createComplaint.mockRejectedValueOnce(refusal('invalid_input', { fields: { title: 'Too short' } }));
  await expect(complain('No')).rejects.toMatchObject({ status: 422, fields: { title: 'Too short' } });
  expect(app.storedItems()).toEqual([]);
});

test('when the reply is lost three times, every try carries the same id', async () => {
  for (let lost = 0; lost < 3; lost++) standIn.createComplaint.mockRejectedValueOnce(NO_REPLY);
  await reconnect();
  const { id, queued } = await complain('No water');
  await wait(60);

  expect(queued).toBe(true);
  expect(sent('createComplaint').map((input) => input.id)).toEqual([id, id, id, id]);
  expect(app.storedItems()).toEqual([]);
});

test('200 queued reports arrive once each and in order when two flushes start together', async () => {
  const texts = Array.from({ length: 200 }, (_, number) => `Report ${number}`);
  for (const text of texts) await report(text);
  await restart({ online: false });

  app.setOnline(true);
  await Promise.all([app.flush(), app.flush()]);
  expect(sent('createReport').map(({ text }) => text)).toEqual(texts);
});

test('an item survives a 500, a 401 and a restart, and is sent when its owner signs in', async () => {
  standIn.createComplaint.mockRejectedValueOnce(refusal('server_fault'));
  standIn.createComplaint.mockRejectedValueOnce(refusal('sign_in_needed'));
  await complain('No water');
  await reconnect();
  await wait(600);
  expect(app.useSession.getState()).toMatchObject({ user: null, expired: true });

  await restart();
  expect(sent('createComplaint')).toHaveLength(2);
  await app.startSession(ada);
  await wait();
  expect(sent('createComplaint')).toHaveLength(3);
  expect(app.storedItems()).toEqual([]);
});

test('a refused item keeps its reason and content, and later items go', async () => {
  standIn.createComplaint.mockRejectedValueOnce(refusal('invalid_input', { fields: { title: 'Too short' } }));
  await complain('No');
  await complain('No water');
  await reconnect();
  await restart();

  const [item, ...others] = app.storedItems();
  expect(others).toEqual([]);
  expect(item).toMatchObject({ input: { title: 'No' }, error: { fields: { title: 'Too short' } } });
  expect(app.needsAttention(item)).toBe(true);
  expect(sent('createComplaint').map(({ title }) => title)).toEqual(['No', 'No water']);

  await app.retryItem(item);
  expect(app.storedItems()).toEqual([]);
});

test("two photos attached offline arrive after the picker's cache is emptied and the app restarts", async () => {
  const uploaded = [];
  standIn.createComplaint.mockResolvedValue({ id: 'made' });
  standIn.uploadMedia.mockImplementation(async ({ file }) => {
    uploaded.push(await new File(file.uri).text());
    return { url: `/api/media/${uploaded.at(-1)}` };
  });
  await complain('No water', { photos: [pickedPhoto('tap'), pickedPhoto('pipe')] });
  empty(Paths.cache);
  await restart();

  expect(uploaded).toEqual(['tap', 'pipe']);
  expect(sent('addComplaintPhotos')).toMatchObject([
    { complaintId: 'made', photoUrls: ['/api/media/tap'] },
    { complaintId: 'made', photoUrls: ['/api/media/pipe'] },
  ]);
  expect(filesIn(Paths.document)).toEqual([]);
});

test('a refused photo leaves the complaint saved, lets the next photo go, and can be retried', async () => {
  standIn.uploadMedia.mockRejectedValueOnce(refusal('unsupported_photo'));
  await complain('No water', { photos: [pickedPhoto('tap'), pickedPhoto('pipe')] });
  await reconnect();

  const [item] = app.storedItems();
  expect(item).toMatchObject({ state: 'photos', photos: [{ error: { code: 'unsupported_photo' } }] });
  await app.retryItem(item);
  expect(sent('createComplaint')).toHaveLength(1);
  expect(sent('addComplaintPhotos')).toHaveLength(2);
  expect(app.storedItems()).toEqual([]);
});

test('a photo that is discarded while it uploads is never attached', async () => {
  let finishUpload;
  standIn.uploadMedia.mockImplementation(() => new Promise((resolve) => (finishUpload = resolve)));
  await complain('No water', { photos: [pickedPhoto('my own door')] });
  await reconnect();
  await app.discardItem(app.storedItems()[0]);
  finishUpload({ url: '/api/media/door' });
  await wait(60);

  expect([sent('addComplaintPhotos'), app.storedItems()]).toEqual([[], []]);
});

test('a stalled photo holds up no text, and stalled text holds up no emergency', async () => {
  standIn.uploadMedia.mockImplementation(never);
  await complain('No water', { photos: [pickedPhoto('tap')] });
  await reconnect();
  expect(await complain('No power')).toMatchObject({ queued: false });

  standIn.createComplaint.mockImplementation(never);
  complain('No road');
  await wait();
  expect(await report('Help', { urgent: true })).toMatchObject({ queued: false });
});

test('nothing is sent before the time that a 429 names', async () => {
  standIn.createComplaint.mockRejectedValueOnce(refusal('too_many_requests', { retryAfter: '120' }));
  await complain('No water');
  await reconnect();
  await wait(119);
  await app.flush();
  expect(sent('createComplaint')).toHaveLength(1);

  await wait(5);
  expect(app.storedItems()).toEqual([]);
});

test('an item that always faults the server is kept, and stops blocking the others', async () => {
  standIn.createComplaint.mockRejectedValue(refusal('server_fault'));
  await complain('No water');
  await report('All quiet');
  await reconnect();
  expect(sent('createReport')).toEqual([]);

  await wait(60);
  expect(app.storedItems()).toMatchObject([{ call: 'createComplaint', state: 'pending' }]);
});

test("a Wi-Fi portal's page is not taken for the server's answer", async () => {
  standIn.createComplaint.mockRejectedValue({ status: 200 });
  await complain('No water');
  await reconnect();
  expect(app.storedItems()).toMatchObject([{ state: 'pending' }]);
});

test("one user's queue is neither shown to nor sent as the next user of the phone", async () => {
  await complain('No water');
  await app.endSession();
  await app.startSession(ben);
  await reconnect();
  expect(app.storedItems()).toEqual([]);
  expect(sent('createComplaint')).toEqual([]);

  await app.startSession(ada);
  await wait();
  expect(standIn.createComplaint).toHaveBeenCalledWith(expect.anything(), ada.token);
});

test('when the phone fails to note a delivery, the form still gets its reply and the resend has the same id', async () => {
  await reconnect();
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('Disk full'));
  const { id, queued } = await complain('No water');
  await wait(5);

  expect(queued).toBe(false);
  expect(sent('createComplaint').map((input) => input.id)).toEqual([id, id]);
  expect(app.storedItems()).toEqual([]);
});

test('an item that this version cannot send is kept, and stops blocking the others', async () => {
  await app.sendOrQueue('aRetiredCall', {});
  await report('All quiet');
  await reconnect();
  await wait(60);
  expect(app.storedItems()).toMatchObject([{ call: 'aRetiredCall' }]);
});

test('a complaint over the daily limit holds back other complaints, and nothing else', async () => {
  await complain('First');
  await complain('Second');
  await report('All is calm');
  standIn.createComplaint.mockRejectedValueOnce(refusal('too_many_today'));
  await reconnect();
  expect([sent('createComplaint').length, sent('createReport').length]).toEqual([1, 1]);
  await wait(180);
  expect(sent('createComplaint').map(({ title }) => title)).toEqual(['First', 'First', 'Second']);
});
