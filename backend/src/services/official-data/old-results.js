import { kindOfLine } from '@election-platform/contract/ballot-rules';
import { findRow } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { translator } from '../../platform/words.js';
import { resultsOf } from '../elections/queries.js';
import { contestOf, putContest, readContests } from './ballots.js';
import { writeChanges } from './changes.js';
import { electionToEdit, recordChange } from './elections.js';
import { sumOf } from './figures.js';
import { handBackAnnulledOffices } from './offices.js';
import { dropUnusedProfiles } from './people.js';
import { loadWorkspace } from './workspace.js';

/** Lines such as "Total" and "None of the above" that have a profile. One that an account has claimed is a person. */
async function mistakenForPeople(results) {
  const lines = await results
    .innerJoin('profiles', 'profiles.id', 'candidateProfileId')
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .select(['results.id', 'results.name', 'parties.name as party'])
    .select(['constituencyId', 'areaId', 'candidateProfileId', 'votes'])
    .where('userId', 'is', null)
    .execute();
  return lines
    .map((line) => ({ ...line, kind: kindOfLine(line.name, line.party) }))
    .filter(({ kind }) => kind !== 'candidate');
}

/** The race as an import reads it, except that a seat which such a line had won is left for the administrator. */
function reread({ constituency, results }, mistaken) {
  const kinds = new Map(mistaken.map(({ id, kind }) => [id, kind]));
  function votesOf(kind) {
    const lines = mistaken.filter((line) => line.kind === kind && line.votes !== null);
    return lines.length ? sumOf(lines) : null;
  }
  const asNobody = (result) => ({ ...result, candidateProfileId: null, isWinner: 0 });
  return {
    constituency: {
      ...constituency,
      spoiltBallots: constituency.spoiltBallots ?? votesOf('spoilt'),
      otherVotes: constituency.otherVotes ?? votesOf('others'),
    },
    results: [
      ...results.filter(({ id }) => !kinds.has(id)),
      ...results.filter(({ id }) => kinds.get(id) === 'none').map(asNobody),
    ],
  };
}

async function mendRace(tx, t, electionId, constituencyId) {
  const election = await electionToEdit(tx, electionId);
  const mistaken = await mistakenForPeople(
    resultsOf(tx, electionId).where('constituencyId', '=', constituencyId),
  );
  if (!mistaken.length) return;
  const workspace = await loadWorkspace(tx, election, { now: tx.now, t, areaId: mistaken[0].areaId });
  const ballots = await readContests(tx, workspace);
  const before = contestOf(ballots, workspace.constituencies.get(constituencyId));
  const reason = t('results:mended');
  putContest(workspace, ballots, { before, after: reread(before, mistaken), reason });
  await writeChanges(tx, workspace.changes);
  for (const { id, kind } of mistaken)
    if (kind !== 'none') await tx.deleteFrom('results').where('id', '=', id).execute();
  await dropUnusedProfiles(
    tx,
    mistaken.map((line) => line.candidateProfileId),
  );
  await recordChange(tx, null, electionId, 'constituency.edited', reason, { subjectId: constituencyId });
}

/** Brings an election that release 1 stored under today's rules. What the public saw change is shown as a correction. */
export async function mendResults({ db, config }, { electionId }) {
  if (!(await findRow(db.read, 'elections', electionId))) return;
  const t = translator(config.languages[0]);
  const mistaken = await mistakenForPeople(resultsOf(db.aside, electionId));
  for (const constituencyId of new Set(mistaken.map((line) => line.constituencyId)))
    await db.write((tx) => mendRace(tx, t, electionId, constituencyId));
  await db.write(async (tx) => {
    await handBackAnnulledOffices(tx, await electionToEdit(tx, electionId));
    invalidate(tx, 'official');
  });
}
