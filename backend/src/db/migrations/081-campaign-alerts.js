import { flag } from '../schema.js';

export async function up({ db, addColumns }) {
  // An observer body's alert to its own team is neither official nor a campaign's.
  await addColumns('alerts', { campaign: flag });
  await db.updateTable('alerts').set({ campaign: 1 }).where('official', '=', 0).execute();
}
