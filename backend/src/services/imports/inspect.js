import { resultOfWorker } from '../../platform/tables/in-worker.js';
import { resultsOf } from '../elections/queries.js';
import { namedElection } from '../elections/views.js';
import { scopeIn } from '../official-data/scope.js';
import { rememberedMapping } from './mappings.js';

const INSPECTOR = new URL('./plan/suggestions.js', import.meta.url);

export async function inspectImport({ db }, user, { electionId, kind, encoding, file }) {
  const { setId } = await namedElection(db.read, electionId, 'electionId');
  await scopeIn(db.read, user, electionId);
  const known = {
    areas: await db.read.selectFrom('areas').select(['code', 'name']).where('setId', '=', setId).execute(),
    candidates: await resultsOf(db.aside, electionId).select('results.name').execute(),
    parties: await db.read.selectFrom('parties').select(['name', 'shortName']).execute(),
  };
  const inspection = await resultOfWorker(INSPECTOR, 'inspectFile', {
    path: file.path,
    kind,
    encoding,
    known,
  });
  return { ...inspection, remembered: await rememberedMapping(db.read, { electionId, kind, ...inspection }) };
}
