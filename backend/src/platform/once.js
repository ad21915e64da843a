import { preparedRow } from '../db/prepared.js';
import { newId, skipExisting } from '../db/rows.js';
import { refuse } from './refusal.js';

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
  if (!(await claim(tx, { ...receipt, kind }))) {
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
