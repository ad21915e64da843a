import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, problemsByRow, square } from './support/imports.js';

const office = electionOffice();
const namesIn = async (election, name) => (await election.stations(name)).map((station) => station.name);

async function mapped() {
  const election = await office.election();
  await election.load(
    'constituencies',
    boundariesFile(
      [{ code: 'A', name: 'Alder' }, square(10, 50)],
      [{ code: 'B', name: 'Birch' }, square(11, 50)],
    ),
  );
  return election;
}

test('a station is listed under the constituency that its row names, or else the one whose boundary holds it', async () => {
  const election = await mapped();
  const file =
    'name,constituency,Latitude,Longitude,opens\nOver the line,A,50.5,11.5,7am\nHall,,50.5,11.5,\nMobile team,A,,,';
  assert.match((await election.load('stations', file)).warnings[0], /1 of the stations has no position/);
  assert.deepEqual(
    [await namesIn(election, 'Alder'), await namesIn(election, 'Birch')],
    [['Mobile team', 'Over the line'], ['Hall']],
  );
  assert.equal((await election.stations('Alder'))[1].opens, '07:00');
  assert.equal((await election.load('stations', file)).changes.unchanged, 3);
});

test('a station keeps its id when a later file changes it, and codes may repeat between constituencies', async () => {
  const election = await mapped();
  await election.load('stations', 'code,name,constituency,booths\n001,School,A,2\n001,Chapel,B,3');
  const [before] = await election.stations('Alder');
  await election.load('stations', 'code,name,constituency,closes\n001,New School,A,8 pm');
  assert.deepEqual(await election.stations('Alder'), [{ ...before, name: 'New School', closes: '20:00' }]);
  assert.deepEqual(await namesIn(election, 'Birch'), ['Chapel']);
});

test('a position that cannot be right says what is wrong with it', async () => {
  const election = await mapped();
  const file =
    'name,constituency,lat,lng\nSwapped,A,10.5,50.5\nGrid,A,180000,530000\nAt sea,,40,10\nHalf,A,50.5,';
  const problems = Object.values(problemsByRow(await election.attempt('stations', file)));
  [/swapped/, /projected/, /No boundary holds/, /both latitude and longitude/].forEach((pattern, at) =>
    assert.match(problems[at], pattern),
  );
  await refused((await office.election()).load('stations', 'name,lat,lng\nHall,50,10'), 'no_boundaries');
});

test('the public sees all of a long import or none of it, even when its last row is bad', async () => {
  const election = await mapped();
  const rows = (name) => Array.from({ length: 3000 }, (_, code) => `${code},${name},A`).join('\n');
  const visible = office.server.ctx.db.read
    .selectFrom('stations')
    .select((eb) => ['name', eb.fn.countAll().as('count')])
    .where('electionId', '=', election.id)
    .groupBy('name');
  const seen = new Set();
  async function watching(pending) {
    let isDone = false;
    pending.finally(() => (isDone = true));
    do seen.add(JSON.stringify(await new Promise(setImmediate).then(() => visible.execute())));
    while (!isDone);
    return (await pending).status;
  }

  const load = (text) => watching(election.attempt('stations', `code,name,constituency\n${text}`));
  assert.deepEqual(
    [await load(rows('Old')), await load(`${rows('Lost')}\nx,,A`), await load(rows('New'))],
    [200, 422, 200],
  );
  assert.deepEqual([...seen], ['[]', '[{"name":"Old","count":3000}]', '[{"name":"New","count":3000}]']);
});

test('an import whose process died holds edits up briefly, and leaves nothing behind', async () => {
  const election = await mapped();
  const constituencyId = (await election.constituency('Alder')).id;
  await office.server.ctx.db.write(async (tx) => {
    const { length: edition } = await tx.selectFrom('imports').select('id').execute();
    const own = { id: randomUUID(), electionId: election.id };
    await tx
      .insertInto('imports')
      .values({
        ...own,
        kind: 'stations',
        fileName: 'lost.csv',
        holder: 'gone',
        running: 1,
        updatedAt: tx.now,
      })
      .execute();
    await tx
      .insertInto('stationRows')
      .values({ ...own, constituencyId, name: 'Half', sortName: 'half', addedIn: edition + 1 })
      .execute();
  });
  await refused(office.admin.addStation({ constituencyId, name: 'By hand' }), 'import_running');

  office.server.clock.advance(MINUTE);
  await election.load('stations', 'name,constituency\nWhole,A');
  assert.deepEqual(await namesIn(election, 'Alder'), ['Whole']);
});
