import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { startServerWithCodes } from './support/codes.js';
import { filedComplaint, gatherSupport, uploadPhoto } from './support/complaints.js';
import { PASSWORD } from './support/fixtures.js';

const CONFIRMED = { emailConfirmedAt: 1 };

let server;
before(async () => (server = await startServerWithCodes()));
after(() => server.close());

/** Supports in all, then from residents, from confirmed accounts and from new ones. */
async function figuresAt(ref) {
  const { supportCount, residentCount, confirmedCount, newAccountCount } =
    await server.visitor.getComplaint(ref);
  return [supportCount, residentCount, confirmedCount, newAccountCount];
}

async function burstsOn(admin, { complaintId }) {
  await server.runJobs();
  return (await admin.listSupportBursts()).items.filter((burst) => burst.complaintId === complaintId);
}

test('a support waits until its giver confirms a contact, and can then be the 50th', async () => {
  const { ref, area } = await filedComplaint(server);
  await gatherSupport(server, ref, 49, CONFIRMED);
  const neighbour = await server.person({ area });
  assert.deepEqual(await neighbour.supportComplaint(ref), {
    supportCount: 49,
    status: 'open',
    waiting: true,
  });
  await refused(neighbour.supportComplaint(ref), 'already_supported');
  assert.equal((await neighbour.getComplaint(ref)).viewer.supportWaits, true);

  await server.confirm(neighbour);
  const { status, viewer } = await neighbour.getComplaint(ref);
  assert.deepEqual([status, viewer.supported, viewer.supportWaits], ['petition', true, false]);
  assert.deepEqual(await figuresAt(ref), [50, 1, 50, 50]);
});

test('fifty unconfirmed accounts make no petition, but the words that they wait on are frozen', async () => {
  const { ref, author } = await filedComplaint(server);
  const [doubter] = await gatherSupport(server, ref, 50);
  await refused(author.editComplaint({ ...ref, title: 'Something else' }), 'complaint_frozen');
  await doubter.withdrawSupport(ref);
  await server.confirm(doubter);
  assert.deepEqual(await figuresAt(ref), [0, 0, 0, 0]);
});

test('a support sent at the moment of confirming is not left waiting', async () => {
  const { ref } = await filedComplaint(server);
  for (const person of await server.people(5)) {
    await person.sendConfirmation({ channel: 'email' });
    const code = await server.codeFor(person.user.email);
    await Promise.all([person.checkConfirmation({ channel: 'email', code }), person.supportComplaint(ref)]);
  }
  assert.deepEqual(await figuresAt(ref), [5, 0, 5, 5]);
});

test('withdrawing lowers each figure once, moves no status back, and leaves room to support again', async () => {
  const { ref, area } = await filedComplaint(server);
  const settled = await server.person({ area, ...CONFIRMED });
  server.clock.advance(DAY);
  await gatherSupport(server, ref, 49, CONFIRMED);
  await settled.supportComplaint(ref);
  assert.deepEqual(await figuresAt(ref), [50, 1, 50, 49]);

  const withdrawal = { ...ref, id: randomUUID() };
  await Promise.all([withdrawal, ref, ref].map((input) => settled.withdrawSupport(input)));
  assert.deepEqual(await figuresAt(ref), [49, 0, 49, 49]);
  await settled.supportComplaint(ref);
  assert.deepEqual(await settled.withdrawSupport(withdrawal), { supportCount: 49, status: 'petition' });
  assert.deepEqual(await figuresAt(ref), [50, 1, 50, 49]);
});

test('an administrator is shown a burst without names, and voiding it spares older and earlier supporters', async () => {
  const { ref } = await filedComplaint(server);
  const older = await server.person(CONFIRMED);
  await gatherSupport(server, ref, 3, CONFIRMED);
  server.clock.advance(DAY);
  const admin = await server.admin();
  const [puppet] = await gatherSupport(server, ref, 50, CONFIRMED);
  await older.supportComplaint(ref);

  const [burst, ...others] = await burstsOn(admin, ref);
  assert.deepEqual([burst.size, burst.ofNewAccounts, others], [50, true, []]);
  assert.ok(!JSON.stringify(burst).includes(puppet.id));
  assert.ok((await admin.listNotifications()).items.some(({ kind }) => kind === 'burst.found'));

  await gatherSupport(server, ref, 2, CONFIRMED);
  const voiding = { burstId: burst.id, reason: 'Made by a script' };
  assert.deepEqual(await admin.voidSupportBurst(voiding), { voidedSupports: 52 });
  await refused(admin.voidSupportBurst(voiding), 'burst_decided');
  const { status, voidings } = await server.visitor.getComplaint(ref);
  assert.deepEqual([status, voidings[0].count, voidings[0].note], ['petition', 52, 'Made by a script']);
  assert.deepEqual([await figuresAt(ref), await burstsOn(admin, ref)], [[4, 0, 4, 3], []]);
});

test('older accounts make a burst only when they rush, and one that is kept is not raised again', async () => {
  const [steady, rushed] = [(await filedComplaint(server)).ref, (await filedComplaint(server)).ref];
  const people = await server.people(30, CONFIRMED);
  server.clock.advance(2 * DAY - (server.clock.now() % DAY));
  const admin = await server.admin();
  for (const person of people) await person.supportComplaint(steady).then(() => server.clock.advance(MINUTE));
  await Promise.all(people.map((person) => person.supportComplaint(rushed)));

  assert.deepEqual(await burstsOn(admin, steady), []);
  const [{ id: burstId, size }] = await burstsOn(admin, rushed);
  await admin.keepSupportBurst({ burstId });
  server.clock.advance(10 * MINUTE);
  assert.deepEqual([size, await burstsOn(admin, rushed), await figuresAt(rushed)], [30, [], [30, 0, 30, 0]]);
});

test('a burst is found whichever support happens to be its last', async () => {
  const { ref } = await filedComplaint(server);
  const neighbours = await server.people(5, CONFIRMED);
  server.clock.advance(2 * DAY - (server.clock.now() % DAY));
  const admin = await server.admin();
  for (const person of [...neighbours, ...(await server.people(24, CONFIRMED))])
    await person.supportComplaint(ref).then(() => server.runJobs());
  server.clock.advance(6 * MINUTE);
  assert.equal((await burstsOn(admin, ref))[0]?.size, 24);
});

test('"This affects me too" is a supporter’s, named or not, can be hidden, and leaves with them', async () => {
  const { ref, author } = await filedComplaint(server);
  const [named, nameless] = await gatherSupport(server, ref, 2, CONFIRMED);
  const admin = await server.admin();
  const read = async () => (await server.visitor.listTestimonies(ref)).items;
  const photo = await uploadPhoto(nameless);
  const photoStatus = async () => (await fetch(server.url + photo)).status;
  await refused(author.addTestimony({ ...ref, text: 'Me too' }), 'supporters_only');
  await named.addTestimony({ ...ref, text: 'My cellar floods', hideName: false });
  await nameless.addTestimony({ ...ref, text: 'Mine too', photoUrls: [photo] });
  await refused(named.addTestimony({ ...ref, text: 'Again' }), 'already_testified');
  assert.deepEqual(
    (await read()).map(({ authorName }) => authorName),
    [null, named.user.name],
  );
  assert.equal(await photoStatus(), 200);

  const content = { kind: 'testimony', subjectId: (await read())[0].id };
  for (const reported of [content, { kind: 'photo', subjectId: photo.slice(-36) }])
    await author.reportContent({ ...reported, reason: 'abuse' });
  assert.deepEqual(
    (await admin.listModerationCases()).items.map((each) => each.author.name),
    [null, null],
  );
  await admin.moderateContent({ ...content, decision: 'hide', reason: 'Abusive' });
  assert.deepEqual([(await read()).length, await photoStatus()], [1, 404]);

  await named.withdrawSupport(ref);
  await nameless.deleteMe({ password: PASSWORD });
  await server.runJobs();
  assert.deepEqual([await read(), (await admin.listModerationCases()).items], [[], []]);
});
