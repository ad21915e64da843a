import { refuseStale, versionOf, versionOfFields } from '../../platform/versions.js';
import { racesBeside } from '../elections/station-results.js';
import { constituencyRow, viewOfConstituency } from '../elections/views.js';
import { refuseOutsideScope, scopeIn } from './scope.js';

const DETAILS = ['name', 'schedule', 'statedSeats', 'registeredVoters', 'ballotsCast', 'spoiltBallots'];
const LINE = ['id', 'name', 'partyId', 'votes', 'isWinner'];

// Each form has its own half of a race's version, so that arriving votes do not outdate the form for its name.
const FORMS = {
  details: ({ constituency }) => versionOfFields(constituency, DETAILS),
  ballot: ({ constituency: { stage, otherVotes, stationsCounted }, results }) =>
    versionOf([
      stage,
      otherVotes,
      stationsCounted,
      results.map((line) => versionOfFields(line, LINE)).sort(),
    ]),
};

export const refuseStaleForm = (form, version, contest) =>
  refuseStale(version?.split('.')[Object.keys(FORMS).indexOf(form)] ?? version, FORMS[form](contest));

export async function viewOfContest(q, user, constituencyId) {
  const constituency = await constituencyRow(q, constituencyId);
  await refuseOutsideScope(q, user, constituency);
  const results = await q
    .selectFrom('results')
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .select(['results.id', 'results.name', 'partyId', 'parties.name as party', 'votes', 'isWinner'])
    .where('constituencyId', '=', constituencyId)
    .orderBy('results.name')
    .orderBy('results.id')
    .execute();
  const others = (await racesBeside(q, constituency)).filter(({ id }) => id !== constituencyId);
  return {
    ...viewOfConstituency(constituency),
    statedSeats: constituency.statedSeats,
    otherVotes: constituency.otherVotes,
    published: constituency.stage === 'final',
    version: Object.values(FORMS)
      .map((part) => part({ constituency, results }))
      .join('.'),
    editsElection: !(await scopeIn(q, user, constituency.electionId)),
    otherRaces: others.map(({ id, name }) => ({ id, name })),
    results: results.map(({ partyId, ...result }) => ({ ...result, isWinner: Boolean(result.isWinner) })),
  };
}

export const getContest = ({ db }, user, { constituencyId }) => viewOfContest(db.read, user, constituencyId);
