import { MINUTE } from '@election-platform/contract/limits';
import { ApiError } from '../api';
import { backoff } from '../backoff';
import { isOnline, onWake } from '../connection';
import { reportCrash } from '../crash';
import { inOneTab, onOtherTabChange } from '../other-tabs';
import { refreshAll } from '../query/client';
import { onUserChange } from '../session';
import { deliverPhoto, deliverText, reasonOf, willPass } from './deliver';
import { forgetReceipts, loadReceipts } from './receipts';
import { changeItem, KEY_PREFIX, loadItems, removeItem, storedItems, useOutboxStore } from './store';

// After this many faults on one item, the server's or the app's own, later items pass it. It is still retried.
const FAULTS_BEFORE_PASSING = 3;

/** The people still waiting on a screen for an item's first answer, by the item's id. */
export const waiting = new Map();

async function settleText(item, lane, { finish, reply }) {
  const waiter = waiting.get(item.id);
  waiter?.hold();
  // The server has it, even if the phone fails to note that and sends it again.
  await finish(storedItems().filter(lane.holds).length === 1).finally(() => waiter?.resolve(reply));
}

async function refuseText(item, error) {
  if (willPass(error)) throw error;
  const waiter = waiting.get(item.id);
  waiter?.hold();
  // A form that is still open shows the refusal itself, and still holds the text.
  if (waiter) await removeItem(item).finally(() => waiter.reject(error));
  else await changeItem(item, { state: 'refused', error: reasonOf(error) });
  refreshAll();
}

const sendText = (item, lane) =>
  deliverText(item).then(
    (delivery) => settleText(item, lane, delivery),
    (error) => refuseText(item, error),
  );

const isText = (item) => item.state === 'pending';
const hasPhotoToSend = (item) => item.state === 'photos' && item.photos.some(({ error }) => !error);

// Lanes run side by side, so that an emergency waits for no other text, and no text waits for a photo.
const lanes = [
  { name: 'urgent', holds: (item) => isText(item) && item.urgent, send: sendText, longestWait: 10_000 },
  { name: 'text', holds: (item) => isText(item) && !item.urgent, send: sendText, longestWait: MINUTE },
  { name: 'photos', holds: hasPhotoToSend, send: deliverPhoto, longestWait: 5 * MINUTE },
].map((lane) => ({ ...lane, failures: 0, notBefore: 0, timer: null, run: null }));

// A call that has reached its daily limit waits by itself, until the time kept here.
const limitedUntil = new Map();
const isLimited = ({ call }) => limitedUntil.get(call) > Date.now();

/** Sends a lane's items in order. Gives the failure that stopped it or left an item behind, if any. */
async function drain(lane) {
  const passed = new Set();
  const next = () =>
    storedItems().find((item) => lane.holds(item) && !passed.has(item.id) && !isLimited(item));
  let failure;
  await loadItems();
  for (let item = next(); item; item = next()) {
    try {
      await lane.send(item, lane);
      lane.failures = 0;
    } catch (error) {
      const isOurs = !(error instanceof ApiError);
      if (isOurs && !item.faults) reportCrash(error);
      const isFault = isOurs || error.status === 500;
      const faults = item.faults + (isFault ? 1 : 0);
      await changeItem(item, { faults, error: reasonOf(error) });
      if (error.code === 'too_many_today') {
        limitedUntil.set(item.call, Date.now() + (error.retryAfterMs || MINUTE));
        continue;
      }
      failure = error;
      if (!isFault || faults < FAULTS_BEFORE_PASSING) break;
      passed.add(item.id);
    }
  }
  return failure;
}

function releaseWaiting(lane) {
  for (const item of storedItems().filter(lane.holds)) waiting.get(item.id)?.giveUp();
}

async function run(lane) {
  clearTimeout(lane.timer);
  if (isOnline() && Date.now() >= lane.notBefore) {
    const failure = await inOneTab(`outbox-${lane.name}`, () => drain(lane)).catch(reportCrash);
    if (failure || storedItems().filter(lane.holds).some(isLimited)) lane.failures += 1;
    lane.notBefore = Date.now() + (failure?.retryAfterMs ?? 0);
  }
  releaseWaiting(lane);
  if (!isOnline() || !storedItems().some(lane.holds)) return;
  // A weak signal raises no reconnect event, so a timer tries again too.
  const wait = backoff(lane.failures, lane.longestWait, lane.notBefore - Date.now());
  lane.timer = setTimeout(() => flushLane(lane), wait);
}

async function flushLane(lane) {
  if (!storedItems().some(lane.holds)) return;
  await (lane.run ??= run(lane).finally(() => (lane.run = null)));
  if (lane.send === sendText) await flushLane(lanes.at(-1));
}

/** Tries everything that can be sent now. Calls that overlap share one run. */
export const flush = () => Promise.all(lanes.map(flushLane));

/** The same, starting from what is on disk. */
export const sendAllStored = () => loadItems().then(flush);

/** Sends the signed-in user's items from now on. Gives the function that stops it. */
export function startOutbox() {
  const reload = () => Promise.all([sendAllStored(), loadReceipts()]).catch(reportCrash);
  const stops = [
    onWake(reload),
    onOtherTabChange(KEY_PREFIX, loadItems),
    onUserChange((_userId, formerId) => {
      if (formerId) forgetReceipts().catch(reportCrash);
      limitedUntil.clear();
      useOutboxStore.setState({ items: [] });
      lanes.forEach((lane) => Object.assign(lane, { failures: 0, notBefore: 0 }));
      reload();
    }),
  ];
  reload();
  return () => {
    stops.forEach((stop) => stop());
    lanes.forEach((lane) => clearTimeout(lane.timer));
  };
}
