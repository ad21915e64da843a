import { prepared, preparedRow } from '../db/prepared.js';
import { insertRows, newId, skipExisting } from '../db/rows.js';
import { Refusal, refuse } from './refusal.js';

const claim = preparedRow((tx, receipt) =>
  skipExisting(tx.insertInto('receipts').values(receipt)).returning('kind'),
);

/**
 * Runs `work(id)` unless this user already sent this client-made id, in which case it gives what `work` gave
 * the first time. That value is stored for good, so it holds ids and numbers, never anyone's personal data.
 */
export async function once(tx, user, clientId, kind, work) {
  if (!clientId) return work(newId());
  const receipt = { userId: user.id, id: clientId };
  const isThis = (eb) => eb.and(receipt);

  // On PostgreSQL a second sender waits here until the first has committed.
  if (!(await claim(tx, { kind, ...receipt }))) {
    const first = await tx.selectFrom('receipts').select(['kind', 'result']).where(isThis).executeTakeFirst();
    if (first.kind !== kind) refuse('id_reused');
    return first.result === null ? clientId : JSON.parse(first.result);
  }

  const result = await work(clientId);
  if (result !== clientId && result !== undefined) {
    await tx
      .updateTable('receipts')
      .set({ result: JSON.stringify(result) })
      .where(isThis)
      .execute();
  }
  return result;
}

/** Whether this user's write with this client-made id has been done already, and is of this `kind` if given. */
export const isReplay = async (q, user, id, kind) =>
  Boolean(user && id) &&
  (await storedReceipts(q, [{ userId: user.id, id }])).some((first) => !kind || first.kind === kind);

const storedReceipts = prepared((tx, keys) =>
  tx
    .selectFrom('receipts')
    .selectAll()
    .where((eb) => eb.or(keys.map((key) => eb.and(key)))),
);
const keyOf = ({ userId, id }) => `${userId} ${id}`;

/**
 * `once` for a batch of `{ user, id }`, in two statements. `decide(request)` gives each new request's result or
 * Refusal, and the batch's outcomes come back in order. The caller holds a lock that a second sender would wait for.
 */
export async function onceEach(tx, requests, kind, decide) {
  const keys = requests.map(({ user, id }) => id && { userId: user.id, id });
  const stored = keys.some(Boolean) ? await storedReceipts(tx, keys.filter(Boolean)) : [];
  const receipts = new Map(stored.map((receipt) => [keyOf(receipt), receipt]));

  const outcomes = requests.map((request, index) => {
    const key = keys[index];
    const first = key && receipts.get(keyOf(key));
    if (first) return first.kind === kind ? JSON.parse(first.result) : new Refusal('id_reused');
    const outcome = decide(request);
    if (key && !(outcome instanceof Refusal))
      receipts.set(keyOf(key), { kind, result: JSON.stringify(outcome), ...key });
    return outcome;
  });
  await insertRows(tx, 'receipts', [...receipts.values()].slice(stored.length));
  return outcomes;
}
