import { flag, integer, nullable, partOf, text, withDefault } from '../schema.js';

export async function up({ db, table, addColumns }) {
  // A sealed survey takes no more answers, whatever any clock says.
  await addColumns('surveys', { sealed: flag, isPublic: flag });
  // The released figures as JSON. `surveyFigures` is no longer written: it records what owners saw under release 1.0.
  await table(
    'surveyTotals',
    { surveyId: partOf('surveys'), dimension: text, upTo: integer, groups: text },
    { primaryKey: ['surveyId', 'dimension'] },
  );

  await addColumns('gigApplications', { note: nullable(text) });
  await db
    .updateTable('gigs')
    .set({ status: 'open' })
    .where('status', '=', 'filled')
    .whereRef('acceptedCount', '<', 'slots')
    .execute();
  await db
    .updateTable('gigApplications')
    .set({ status: 'declined' })
    .where('status', '=', 'applied')
    .where('gigId', 'in', db.selectFrom('gigs').select('id').where('status', '=', 'closed'))
    .execute();

  // JSON lists of what the parties merged into this one were called, by which a file still finds it.
  await addColumns('parties', {
    mergedNames: withDefault(text, '[]'),
    mergedShortNames: withDefault(text, '[]'),
  });
}
