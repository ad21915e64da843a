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
