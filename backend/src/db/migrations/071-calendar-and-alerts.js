import { counter, nullable, time } from '../schema.js';

export async function up({ db, addColumns }) {
  await addColumns('alerts', { hiddenAt: nullable(time) });
  for (const table of ['elections', 'keyDates']) {
    // How often it was edited. Calendars hold every earlier form of a stored date as revision 0.
    await addColumns(table, { revision: counter });
    await db.updateTable(table).set({ revision: 1 }).execute();
  }
}
