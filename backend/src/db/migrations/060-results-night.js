import { sql } from 'kysely';
import { newId } from '../rows.js';
import { counter, flag, integer, key, nullable, partOf, text, time, withDefault } from '../schema.js';

// A constituency's row is one race. An area's further races name its first, which holds the boundary and stations.
const RACE = {
  office: withDefault(text, ''),
  firstRaceId: nullable(text),
  // Null until there are figures, then provisional or final.
  stage: nullable(text),
  // The stations that the totals cover, and those whose own figures are stored.
  stationsCounted: counter,
  stationsReported: counter,
  stationSpoilt: nullable(integer),
  // Valid votes for candidates whom the source does not list.
  otherVotes: nullable(integer),
  figuresAt: nullable(time),
  declaredAt: nullable(time),
};
const RESULT = { stationVotes: nullable(integer) };
const ADDED = {
  constituencies: RACE,
  stagedConstituencies: RACE,
  // `annulledWin` keeps the win of a cancelled race, so that undoing the cancellation brings it back.
  results: { ...RESULT, annulledWin: flag },
  stagedResults: RESULT,
  imports: { layout: nullable(text), options: nullable(text) },
};
// `votes` is JSON: the votes by result's id.
const COUNT_STEP = { id: key, constituencyId: text, stationsCounted: integer, votes: text, createdAt: time };
const STATION_RESULT = {
  id: key,
  constituencyId: text,
  stationId: text,
  votes: text,
  spoiltBallots: nullable(integer),
  updatedAt: time,
};

async function widenTables({ addColumns, dropIndex, index }) {
  for (const [table, columns] of Object.entries(ADDED)) await addColumns(table, columns);
  await dropIndex('constituencies', ['electionId', 'code']);
  await index('constituencies', ['electionId', 'code', 'office'], { unique: true });
  await index('imports', ['layout', 'edition']);
}

// As with stations, each row belongs to a range of editions, and readers use the view.
async function addStationResults({ db, table, index }) {
  await table(
    'stationResultRows',
    { ...STATION_RESULT, addedIn: counter, replacedIn: nullable(integer) },
    { unique: [['constituencyId', 'stationId', 'addedIn']], indexes: [['addedIn']] },
  );
  await index('stationResultRows', ['replacedIn'], { where: '"replacedIn" is not null' });
  const edition = sql`(select coalesce(max(edition), 0) from imports)`;
  const published = db
    .selectFrom('stationResultRows')
    .select(Object.keys(STATION_RESULT))
    .where(sql`"addedIn" + 0 <= ${edition} and coalesce("replacedIn" > ${edition}, true)`);
  await db.schema.createView('stationResults').as(published).execute();
}

async function addTables({ table }) {
  await table(
    'countSteps',
    { ...COUNT_STEP, constituencyId: partOf('constituencies') },
    { indexes: [['constituencyId', 'createdAt']] },
  );
  await table('stagedCountSteps', COUNT_STEP);
  // Without a constituency, the officer has the whole election.
  await table(
    'officerGrants',
    {
      id: key,
      userId: partOf('users'),
      electionId: partOf('elections'),
      constituencyId: nullable(partOf('constituencies')),
      createdAt: time,
    },
    { indexes: [['userId', 'electionId'], ['electionId'], ['constituencyId']] },
  );
}

async function markStoredFigures({ db }) {
  const hasResult = (condition) =>
    sql`exists (select 1 from results where "constituencyId" = constituencies.id and (${sql.raw(condition)}))`;
  const lastChange = sql`(select "updatedAt" from elections where elections.id = "electionId")`;
  await sql`update constituencies set stage = 'final', "figuresAt" = ${lastChange}
    where ${hasResult('votes is not null or "isWinner" = 1')}`.execute(db);
  await sql`update results set "isWinner" = 0, "annulledWin" = 1 where "isWinner" = 1 and "constituencyId" in (
    select constituencies.id from constituencies join elections on elections.id = "electionId"
    where 'cancelled' in (constituencies.schedule, elections.schedule))`.execute(db);
  await sql`update constituencies set "declaredAt" = "figuresAt" where ${hasResult('"isWinner" = 1')}`.execute(
    db,
  );
}

async function scheduleMending({ db }) {
  for (const { id: electionId } of await db.selectFrom('elections').select('id').execute()) {
    const payload = JSON.stringify({ electionId });
    await db.insertInto('jobs').values({ id: newId(), name: 'mendResults', payload, runAt: 0 }).execute();
  }
}

export async function up(schema) {
  for (const step of [widenTables, addStationResults, addTables, markStoredFigures, scheduleMending])
    await step(schema);
}
