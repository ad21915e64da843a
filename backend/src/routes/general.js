import { refuse } from '../platform/refusal.js';

export async function health({ db, draining }) {
  if (draining) refuse('unavailable');
  await db.read.selectFrom('jobs').select('id').limit(1).execute();
  return { ok: true };
}

export async function openApi() {
  return { body: (await import('../platform/open-api.js')).document };
}
