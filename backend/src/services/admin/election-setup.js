import { isoTime } from '../../db/rows.js';
import { electionRow, viewOfElection } from '../elections/views.js';

const MOST_LISTED = 20;

export async function countOf(query) {
  return (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
}

export async function electionCounts(q, electionId) {
  const own = (table) => q.selectFrom(table).where('electionId', '=', electionId);
  const inside = (table) =>
    q.selectFrom(table).where('constituencyId', 'in', own('constituencies').select('id'));
  const won = inside('results').select('constituencyId').where('isWinner', '=', 1);
  const later = q
    .selectFrom('guideVersions as later')
    .select('later.id')
    .where('later.electionId', '=', electionId)
    .whereRef('later.topic', '=', 'guideVersions.topic')
    .whereRef('later.number', '>', 'guideVersions.number');
  return {
    constituencies: await countOf(own('constituencies')),
    boundaries: await countOf(inside('boundaries')),
    candidates: await countOf(inside('results')),
    declared: await countOf(own('constituencies').where('id', 'in', won)),
    stations: await countOf(own('stations')),
    guideParts: await countOf(
      own('guideVersions')
        .where('body', 'is not', null)
        .where((eb) => eb.not(eb.exists(later))),
    ),
    keyDates: await countOf(own('keyDates')),
  };
}

function undecidedIn(q, electionId) {
  return q
    .selectFrom('constituencies')
    .innerJoin('results', 'results.constituencyId', 'constituencies.id')
    .select(['constituencies.id', 'constituencies.name'])
    .where('electionId', '=', electionId)
    .where('votes', 'is not', null)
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

export async function getElectionSetup({ db: { read: q }, clock }, _user, { electionId }) {
  const election = await electionRow(q, electionId);
  const inSet = (table) => q.selectFrom(table).where('setId', '=', election.setId);
  const used = q.selectFrom('constituencies').select('areaId').where('electionId', '=', electionId);
  const others = await inSet('elections')
    .selectAll()
    .where('id', '!=', electionId)
    .orderBy('date', 'desc')
    .execute();
  return {
    ...viewOfElection(election, clock.now()),
    counts: await electionCounts(q, electionId),
    unusedAreas: await countOf(inSet('areas').where('retired', '=', 0).where('id', 'not in', used)),
    sharedWith: others.map((other) => viewOfElection(other, clock.now())),
    undecided: await undecidedIn(q, electionId),
    imports: await importsOf(q, electionId),
  };
}
