import { isoTime } from '../../db/rows.js';
import { countRows } from '../elections/queries.js';
import { electionRow, viewOfElection } from '../elections/views.js';
import { publishedParts } from '../guides/guide.js';
import { versionOfElection } from '../official-data/elections.js';
import { scopeIn } from '../official-data/scope.js';

const MOST_LISTED = 20;

export async function electionCounts(q, electionId) {
  const own = (table) => q.selectFrom(table).where('electionId', '=', electionId);
  const inside = (table) =>
    q.selectFrom(table).where('constituencyId', 'in', own('constituencies').select('id'));
  const won = inside('results').select('constituencyId').where('isWinner', '=', 1);
  return {
    constituencies: await countRows(own('constituencies')),
    boundaries: await countRows(inside('boundaries')),
    candidates: await countRows(inside('results')),
    declared: await countRows(own('constituencies').where('id', 'in', won)),
    stations: await countRows(own('stations')),
    guideParts: (await publishedParts(q, electionId)).length,
    keyDates: await countRows(own('keyDates')),
  };
}

function undecidedIn(q, electionId) {
  return q
    .selectFrom('constituencies')
    .innerJoin('results', 'results.constituencyId', 'constituencies.id')
    .select(['constituencies.id', 'constituencies.name'])
    .where('electionId', '=', electionId)
    .where('votes', 'is not', null)
    .where((eb) => eb.and({ stage: 'final', schedule: 'scheduled' }))
    .groupBy(['constituencies.id', 'constituencies.name', 'seats'])
    .having((eb) =>
      eb(eb.fn.sum('isWinner'), '<', eb.ref('seats')).and(eb.fn.sum('isWinner'), '<', eb.fn.countAll()),
    )
    .orderBy('constituencies.name')
    .limit(MOST_LISTED)
    .execute();
}

async function importsOf(q, electionId) {
  const rows = await q
    .selectFrom('imports')
    .selectAll()
    .where('electionId', '=', electionId)
    .where('edition', 'is not', null)
    .orderBy('edition', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(({ id, kind, fileName, report, updatedAt }) => ({
    id,
    kind,
    fileName,
    changes: JSON.parse(report).changes,
    at: isoTime(updatedAt),
  }));
}

export async function getElectionSetup({ db: { read: q, aside }, clock }, user, { electionId }) {
  const election = await electionRow(q, electionId);
  const scope = await scopeIn(q, user, electionId);
  const inSet = (table) => q.selectFrom(table).where('setId', '=', election.setId);
  const used = q.selectFrom('constituencies').select('areaId').where('electionId', '=', electionId);
  const others = await inSet('elections')
    .selectAll()
    .where('id', '!=', electionId)
    .orderBy('date', 'desc')
    .execute();
  return {
    ...viewOfElection(election, clock.now()),
    version: versionOfElection(election),
    editsElection: !scope,
    counts: await electionCounts(aside, electionId),
    unusedAreas: await countRows(inSet('areas').where('retired', '=', 0).where('id', 'not in', used)),
    sharedWith: others.map((other) => viewOfElection(other, clock.now())),
    undecided: election.schedule === 'cancelled' ? [] : await undecidedIn(q, electionId),
    imports: await importsOf(q, electionId),
  };
}
