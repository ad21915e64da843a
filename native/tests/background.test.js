import { filesIn, pickedPhoto, sessionOf, wipePhone } from './support/phone';
import { NO_REPLY, standIn } from './support/stand-in';

const sent = (name) => standIn[name].mock.calls.map(([input]) => input);

/** Queues work with no signal, and then the app is gone. */
async function workOffline(after) {
  jest.resetModules();
  require('@tanstack/react-query').onlineManager.setOnline(false);
  const { sendOrQueue } = require('@/lib/outbox');
  await require('@/lib/session').startSession(sessionOf('Ada'));
  const { id } = await sendOrQueue(
    'sendCount',
    { votes: { a: 7 } },
    { photos: [pickedPhoto('sheet')], receipt: true },
  );
  await sendOrQueue('createReport', { text: 'Closed' });
  await after?.();
  return id;
}

/** The system starts the code afresh, with no screen, and runs the task that was registered. */
async function wakeInPocket() {
  jest.clearAllTimers();
  jest.resetModules();
  await require('@/lib/outbox/background').sendWhileClosed();
  const [[registered]] = require('expo-background-task').registerTaskAsync.mock.calls;
  const tasks = new Map(require('expo-task-manager').defineTask.mock.calls);
  await tasks.get(registered)();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await wipePhone();
});

test('a closed app sends its whole queue, figures before photos, and repeats a lost reply under one id', async () => {
  const id = await workOffline();
  standIn.sendCount.mockRejectedValueOnce(NO_REPLY);
  await wakeInPocket();
  expect(sent('uploadMedia')).toEqual([]);

  await wakeInPocket();
  await wakeInPocket();
  expect(sent('sendCount').map((input) => input.id)).toEqual([id, id]);
  expect(['createReport', 'uploadMedia', 'addCountPhotos'].map((name) => sent(name).length)).toEqual([
    1, 1, 1,
  ]);
  expect(filesIn(require('expo-file-system').Paths.document)).toEqual([]);

  const { loadReceipts, useReceipts } = require('@/lib/outbox/receipts');
  await loadReceipts();
  expect(useReceipts.getState().receipts).toMatchObject([{ id, call: 'sendCount' }]);
});

test('a closed app sends nothing for somebody who has signed out', async () => {
  await workOffline(() => require('@/lib/session').endSession());
  await wakeInPocket();
  expect(sent('sendCount')).toEqual([]);
});
