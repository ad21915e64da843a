import { newId } from '../db/rows.js';

/** Records what an administrator did. The subject is named by id alone, so that its erasure is complete. */
export function audit(tx, actor, action, subjectId, reason = null) {
  const entry = { id: newId(), actorId: actor?.id ?? null, action, subjectId, reason, createdAt: tx.now };
  return tx.insertInto('auditEntries').values(entry).execute();
}
