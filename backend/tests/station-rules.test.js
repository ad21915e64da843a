import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, square } from './support/imports.js';

const office = electionOffice();

async function mapped() {
  const election = await office.election();
  const seats = [
    [{ code: 'A', name: 'Alder' }, square(10, 50)],
    [{ code: 'B', name: 'Birch' }, square(11, 50)],
  ];
  await election.load('constituencies', boundariesFile(...seats));
  const loadRows = (...rows) =>
    election.load('stations', ['code,name,address,constituency,lat,lng', ...rows].join('\n'));
  return { ...election, loadRows, constituencyId: (await election.constituency('Alder')).id };
}

test('a station stays one station as later files add, mend or drop its position, address or code', async () => {
  const election = await mapped();
  await election.loadRows(',Hall,1 Mill Lane,A,,');
  const [{ id }] = await election.stations('Alder');
  const later = [
    ',Hall,1 Mill Lane,A,50.5,10.5',
    ',Hall,1 Mill Lane,A,50.9,10.9',
    ',HALL,2 Mill Lane,A,50.901,10.9',
    ',Hall,,A,,',
    'H1,Hall,,A,,',
    ',Hall,,A,50.5,10.999',
    ',Hall,,,50.5,11.001',
  ];
  for (const row of later) assert.deepEqual([row, (await election.loadRows(row)).changes.added], [row, 0]);
  const [moved] = await election.stations('Birch');
  assert.deepEqual([moved.id, moved.code, await election.stations('Alder')], [id, 'H1', []]);
});

test('namesakes stay apart, whichever comes first in the file', async () => {
  const election = await mapped();
  await election.loadRows(',School,North Road,A,50.9,10.5');
  const [{ id }] = await election.stations('Alder');
  await election.loadRows(',School,,A,50.1,10.5', ',School,North Road,A,50.9,10.5');
  const { warnings } = await election.loadRows(',School,West Road,A,50.5,10.1');
  assert.match(warnings.join(), /stored station of the same name/);
  const stations = await election.stations('Alder');
  assert.deepEqual([stations.length, stations.find((each) => each.id === id).lat], [3, 50.9]);
});

test('a list sent again renames a station without a code, and a supplement says that it may double one', async () => {
  const election = await mapped();
  const unchanged = [',Chapel,,A,50.1,10.1', ',Mill,,B,50.2,11.2'];
  const listed = async () => (await election.stations('Alder')).map(({ id, name }) => [name, id]);
  await election.loadRows(',Hall,,A,50.5,10.5', ',School,1 Mill Lane,A,,', ...unchanged);
  const { Chapel, Hall, School } = Object.fromEntries(await listed());
  const renamed = await election.loadRows(
    ',Town Hall,,A,50.5,10.5',
    ',Academy,1 Mill Lane,A,,',
    ...unchanged,
  );
  assert.match(renamed.warnings.join(), /give it a new name: Town Hall, Academy/);
  assert.deepEqual(Object.fromEntries(await listed()), { Academy: School, Chapel, 'Town Hall': Hall });

  const supplement = 'name,constituency,lat,lng\nTown Hall (women),A,50.5,10.5';
  const { changes, warnings } = await election.load('stations', supplement, { dryRun: true });
  assert.deepEqual([changes.added, changes.updated], [1, 0]);
  assert.match(warnings.join(), /listed twice: Town Hall \(women\)/);
});

test('a station 500 km from its constituency is imported and named, with or without boundaries', async () => {
  const bare = await office.election();
  await bare.load('constituencies', 'code,name\nA,Alder');
  const file = 'name,constituency,lat,lng\nHall,A,50.5,10.5\nOver the line,A,50.5,11.2\nAstray,A,55.5,10.5';
  for (const election of [await mapped(), bare]) {
    const { imported, warnings } = await election.load('stations', file);
    assert.equal(imported, 3);
    assert.match(warnings.join(), /far from their constituency.*: Astray\.$/);
  }
});

test('a station typed by hand meets the importer’s checks', async () => {
  const { constituencyId } = await mapped();
  const add = (details) => office.admin.addStation({ constituencyId, name: 'Hall', ...details });
  await refused(add({ lat: 10.5, lng: 50.5 }), 'position_swapped');
  assert.equal((await add({ lat: 0, lng: 0 })).lat, null);
  await refused(add({ name: 'HALL' }), 'station_exists');
  assert.deepEqual((await add({ lat: 55.5, lng: 10.5, opens: '08:00', closes: '07:00' })).doubts, [
    'far',
    'hours',
  ]);
});

test('the second of two editors of a station is stopped, but a form sent twice is not', async () => {
  const { constituencyId } = await mapped();
  const { id: stationId } = await office.admin.addStation({ constituencyId, name: 'Hall' });
  const { version } = await office.admin.getStation({ stationId });
  const save = (details) => office.admin.updateStation({ stationId, version, name: 'Hall', ...details });
  await save({ closes: '20:00' });
  await save({ closes: '20:00' });
  await refused(save({ booths: 3 }), 'stale_form');
  assert.equal((await office.admin.getStation({ stationId })).closes, '20:00');
});

test('a mended position does not carry a counted station into another constituency', async () => {
  const election = await mapped();
  await election.loadRows('1,Hall,,,50.5,10.999');
  await election.load('results', 'constituency,name\nA,Ann');
  await election.load('stationResults', 'constituency,station,name,votes\nA,1,Ann,5');
  await election.loadRows('1,Hall,,,50.5,11.001');
  assert.equal((await election.stations('Alder'))[0].lng, 11.001);
});
