import { inWorker } from '../../platform/tables/in-worker.js';
import { namedElection } from '../official-data/elections.js';

const INSPECTOR = new URL('./plan/suggestions.js', import.meta.url);

export async function inspectImport({ db }, _user, { electionId, kind, file }) {
  const { setId } = await namedElection(db.read, electionId, 'electionId');
  const known = await db.read
    .selectFrom('areas')
    .select(['code', 'name'])
    .where('setId', '=', setId)
    .execute();
  let inspection;
  for await (const value of inWorker(INSPECTOR, 'inspectFile', { path: file.path, kind, known }))
    inspection = value;
  return inspection;
}
