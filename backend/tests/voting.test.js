import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LONGEST_PART } from '@election-platform/contract/guide-rules';
import { refused } from './support/client.js';
import { newElection } from './support/imports.js';
import { startTestServer } from './support/server.js';
import { dayIn, partOf, votingCountry } from './support/voting.js';

const server = await startTestServer();
after(server.close);

const { visitor } = server;
const { admin, past, coming, electionId, west } = await votingCountry(server);
const bodyOf = async (topic) =>
  (await visitor.getGuide({ electionId })).parts.find((part) => part.topic === topic)?.body;

test('candidates are alphabetical until there are results, which show the change since last time', async () => {
  assert.deepEqual(
    (await coming.race('Westfield')).results.map(({ name }) => name),
    ['Amara Joss', 'Zofia Pell'],
  );
  const { results, majority, previous } = await past.race('Westfield');
  assert.deepEqual(
    [results[0].name, results[0].change.toFixed(2), majority, previous.title],
    ['Zofia Pell', '0.30', 400, 'First election'],
  );
});

test('the nearest station comes with the constituency that it serves, which may not be where you stand', async () => {
  const here = { electionId, lat: 10.5, lng: 10.99 };
  const { constituency, stations } = await visitor.lookAround(here);
  assert.equal(constituency.name, 'Westfield');
  const [nearest] = stations;
  assert.deepEqual(
    [nearest.name, nearest.constituencyName, Math.round(nearest.metres / 100)],
    ['Border Hall', 'Eastmoor', 22],
  );
});

test('results and boundaries can be downloaded', async () => {
  assert.match(String(await visitor.downloadResults({ electionId: past.id })), /Westfield.*Zofia Pell.*700/);
  assert.equal(JSON.parse(await visitor.downloadBoundaries({ electionId: past.id })).features.length, 2);
});

test('a draft stays private until it is published with a source, and a withdrawn part keeps its history', async () => {
  await admin.saveGuideDraft({ electionId, topic: 'postal', body: 'Ask for a form.' });
  assert.equal(await bodyOf('postal'), undefined);
  await refused(
    admin.publishGuidePart({ electionId, topic: 'postal', body: 'Ask for a form.' }),
    'invalid_input',
  );
  await admin.publishGuidePart({ electionId, ...partOf('postal', 'Ask for a form.') });
  assert.equal(await bodyOf('postal'), 'Ask for a form.');
  await admin.withdrawGuidePart({ electionId, topic: 'postal' });
  assert.equal(await bodyOf('postal'), undefined);
  assert.equal(
    (await admin.getGuideEditor({ electionId })).parts.find(({ topic }) => topic === 'postal').versions
      .length,
    2,
  );
});

test('the calendar holds each key date and election day, and a title cannot add an event', async () => {
  await admin.addKeyDate({ electionId, title: 'Hustings\r\nBEGIN:VEVENT', date: dayIn(12) });
  const calendar = String(await visitor.downloadCalendar({ electionId, reminders: true }));
  assert.equal(calendar.match(/^BEGIN:VEVENT/gm).length, 3);
  assert.ok(
    calendar.includes(`DTSTART:${dayIn(10).replaceAll('-', '')}T170000Z`) &&
      calendar.includes('BEGIN:VALARM'),
  );
});

test('a timed event has no end, and a calendar is told of each change by a higher sequence', async () => {
  const details = { title: 'Branch', level: 'union', date: dayIn(300), timeZone: 'UTC' };
  const { id } = await admin.createElection(details);
  const keyDate = { title: 'Nominations', date: dayIn(200), time: '12:00' };
  const { id: keyDateId } = await admin.addKeyDate({ electionId: id, ...keyDate });
  const lines = async (pattern) => String(await visitor.downloadCalendar({ electionId: id })).match(pattern);
  const sequences = () => lines(/(?<=^SEQUENCE:)\d+/gm);
  assert.deepEqual([await sequences(), await lines(/^DTEND[^:]*/gm)], [['0', '0'], ['DTEND;VALUE=DATE']]);
  await admin.updateKeyDate({ keyDateId, ...keyDate, time: '13:00' });
  assert.deepEqual(await sequences(), ['1', '0']);
  await admin.updateElection({ electionId: id, ...details, schedule: 'cancelled' });
  assert.deepEqual(await sequences(), ['2', '1']);
});

test('a guide or key date that changed after its form was opened is not overwritten', async () => {
  const opened = (await admin.getGuideEditor({ electionId })).parts.find(({ topic }) => topic === 'proxy');
  const part = (body) => ({ electionId, version: opened.version, ...partOf('proxy', body) });
  await admin.publishGuidePart(part('First'));
  for (const call of ['publishGuidePart', 'saveGuideDraft', 'withdrawGuidePart'])
    await refused(admin[call](part('Second')), 'stale_form');
  assert.equal(await bodyOf('proxy'), 'First');

  const [{ id: keyDateId, title, date, time, version }] = (await visitor.getKeyDates({ electionId })).items;
  const save = (note) => admin.updateKeyDate({ keyDateId, title, date, time, version, note });
  await save('First');
  await refused(save('Second'), 'stale_form');
});

test('a voter’s day holds their ballot in every election of that date, and no other', async () => {
  const ward = async (date) => {
    const council = await newElection(server, admin, { title: `Council ${date}`, level: 'local', date });
    await council.load('constituencies', 'code,name\nM,Mill Ward\nQ,Quay Ward');
    await council.load('results', 'constituency,name\nM,Ida Roe\nQ,Ben Oak');
    return (await council.constituency('Mill Ward')).id;
  };
  const constituencyIds = [await ward(coming.date), await ward(dayIn(31)), west.areaId].join();
  const { ballots } = await visitor.getElectionDay({ electionId, constituencyIds });
  assert.deepEqual(
    ballots.map(({ constituency, candidates }) => [constituency.name, ...candidates.map(({ name }) => name)]),
    [
      ['Westfield', 'Amara Joss', 'Zofia Pell'],
      ['Mill Ward', 'Ida Roe'],
    ],
  );
});

test('a postponed election stays upcoming after its old day, behind those that have a day', async () => {
  const { id, status } = await newElection(server, admin, { date: dayIn(-20), schedule: 'postponed' });
  const lists = async (wanted) =>
    (await visitor.listElections({ status: wanted })).items.some((election) => election.id === id);
  assert.deepEqual([status, await lists('upcoming'), await lists('past')], ['upcoming', true, false]);
  assert.equal((await visitor.getElectionDay()).election.id, electionId);
});

test('a by-election opens the map only for those who vote in it', async () => {
  const byElection = await newElection(server, admin, { date: dayIn(3), sameAreasAs: electionId });
  await byElection.load('results', 'constituency,name\nW,Ida Roe');
  assert.equal((await visitor.getMapStart()).election.id, electionId);
  assert.equal((await visitor.getMapStart({ constituencyId: west.areaId })).election.id, byElection.id);
});

test('the text-only pages have no script, keep markup as text, and stay under 20 KB', async () => {
  const markup = '<script>alert(1)</script>';
  await admin.publishGuidePart({
    electionId,
    ...partOf('count', markup.padEnd(LONGEST_PART, ' Votes are counted by hand.')),
  });
  const stations = Array.from(
    { length: 200 },
    (_, index) => `${markup} ${index},${'Long Road '.repeat(15)},W`,
  );
  await coming.load('stations', ['name,address,constituency', ...stations].join('\n'));
  await coming.load('results', `constituency,name,party\nW,${markup},${markup}`);

  const [election, seat] = [`/elections/${electionId}`, `/constituencies/${west.id}`];
  const paths = [
    '',
    election,
    `${election}/guide/count`,
    `${election}/dates`,
    `${election}/constituencies?q=${encodeURIComponent(`">${markup}`)}`,
    seat,
    `${seat}/stations`,
  ];
  for (const path of paths) {
    const response = await fetch(`${server.url}/plain${path}`);
    const page = await response.text();
    assert.deepEqual(
      [path, response.status, /<script/i.test(page), Buffer.byteLength(page) < 20_000],
      [path, 200, false, true],
    );
  }
});

test('an election turns past when its day ends in its own zone', async () => {
  const { id } = await newElection(server, admin, { date: '2090-05-01', timeZone: 'Asia/Karachi' });
  const statusAt = async (time) => {
    server.clock.set(time);
    return (await visitor.getElection({ electionId: id })).status;
  };
  assert.deepEqual(
    [await statusAt('2090-05-01T18:59:30Z'), await statusAt('2090-05-01T19:00:01Z')],
    ['upcoming', 'past'],
  );
});
