import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { startDemoServer } from './support/demo.js';
import { samplePhoto } from './support/fixtures.js';

// Demo names repeat, so those who will be deleted get names that nobody else has.
const NAMES = { citizen: 'Quillon Vantongeren', 'field worker': 'Xiomara Threlkeld' };
const server = await startDemoServer((world) => {
  const { person } = world;
  world.person = (options) => person({ name: NAMES[options?.signInAs], ...options });
});
after(server.close);
const { world, ctx } = server;
const [{ password }] = world.signIns;
const admin = await server.signIn(world.admin);

async function tablesHolding(text) {
  const holding = [];
  for (const { name } of await ctx.db.read.introspection.getTables()) {
    const rows = await ctx.db.read.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).toLowerCase().includes(text.toLowerCase())) holding.push(name);
  }
  return holding.sort();
}

async function storedFiles(keys) {
  const names = await readdir(path.join(ctx.config.dataDir, 'media'), { recursive: true });
  return names.filter((name) => keys.some((key) => name.includes(key)));
}

/** Adds to what the demo gave this person: a phone number, a proof, an unused upload and an administrator's note. */
async function leaveTraces(user, phone) {
  const client = await server.signIn(user);
  await client.changeContacts({ email: user.email, phone, password });
  const upload = async (purpose) => (await client.uploadMedia({ purpose, file: await samplePhoto() })).url;
  await upload('complaint');
  await client.requestRole({ role: 'observer', orgName: 'Poll Watch', docUrls: [await upload('proof')] });
  await admin.issueResetCode({ userId: user.id, reason: `${user.name} rang from ${phone}` });
  return client;
}

const PEOPLE = [
  ['citizen', world.citizen, '+447400111001', []],
  ['field worker', world.team.worker, '+447400111002', []],
  [
    'candidate',
    world.candidate,
    '+447400111003',
    ['profiles', 'responses', 'results', 'searchTerms', 'searchTexts'],
  ],
];

for (const [role, user, phone, publicRecord] of PEOPLE) {
  test(`a deleted ${role} leaves no contact or file, and their name only on the public record`, async () => {
    const client = await leaveTraces(user, phone);
    const uploads = await ctx.db.read
      .selectFrom('media')
      .select('fileKey')
      .where('ownerId', '=', user.id)
      .execute();
    const keys = uploads.map(({ fileKey }) => fileKey);
    assert.ok((await storedFiles(keys)).length >= 2);
    assert.ok((await tablesHolding(phone)).includes('users'));

    await refused(client.deleteMe({ password: 'a guess' }), 'wrong_password');
    await client.deleteMe({ password });
    await server.runJobs();

    await refused(client.getMe(), 'sign_in_needed');
    assert.deepEqual(await storedFiles(keys), []);
    assert.deepEqual([await tablesHolding(user.email), await tablesHolding(phone)], [[], []]);
    assert.deepEqual(await tablesHolding(user.name.split(' ').at(-1)), publicRecord);
  });
}

test("a download of my data holds what I sent, and no secret or other person's contact", async () => {
  const person = await server.person({ area: world.areas[0] });
  const complaint = { title: 'Dark street by the school', body: 'No lamps.', category: 'safety' };
  await person.createComplaint({ ...complaint, constituencyId: world.areas[0].id });
  const data = await person.exportMe();
  assert.deepEqual(data.account, person.user);
  assert.deepEqual(
    data.complaints.map(({ title }) => title),
    [complaint.title],
  );

  const neighbour = await server.signIn(world.neighbours[0]);
  const text = JSON.stringify(await neighbour.exportMe());
  assert.deepEqual([...new Set(text.match(/[\w-]+@demo\.example/g))], [neighbour.user.email]);
  assert.doesNotMatch(text, /argon2|Hash/);
});

test('the deletion page refuses a wrong password, and shows what was typed as text', async () => {
  const body = new URLSearchParams({ contact: '"><b>@example.org', password: 'a guess' });
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  assert.equal(response.status, 422);
  assert.match(await response.text(), /value="&quot;&gt;&lt;b&gt;@example.org"/);

  body.set('contact', world.neighbours[1].email);
  assert.equal((await fetch(`${server.url}/delete-account`, { method: 'POST', body })).status, 401);
  assert.equal((await admin.getUser({ userId: world.neighbours[1].id })).id, world.neighbours[1].id);
});

test('a candidate who deletes their account is still compared with their rivals, without their own words', async () => {
  const rival = await server.signIn(world.rival);
  const { id, contests } = await rival.saveMyProfile({ bio: 'I live above the bakery.' });
  const compared = async () =>
    (await server.visitor.compareCandidates({ constituencyId: contests[0].constituencyId })).items;
  const before = await compared();
  await rival.deleteMe({ password });
  await server.runJobs();
  const afterwards = await compared();
  assert.deepEqual(
    afterwards.map(({ name }) => name),
    before.map(({ name }) => name),
  );
  const { userId, bio, verified, selfPublished } = afterwards.find((profile) => profile.id === id);
  assert.deepEqual([userId, bio, verified, selfPublished], [null, '', false, false]);
});

test('a poster learns first that their gigs will go, and workers and applicants are told when they have', async () => {
  const poster = await server.signIn(await world.person({ roles: ['observer'] }));
  const [worker, applicant] = await server.people(2);
  const gig = { area: 'North ward', task: 'Count the queue at noon', fee: '25', currency: 'USD', slots: 2 };
  const { id: gigId } = await poster.createGig(gig);
  for (const person of [worker, applicant]) await person.applyForGig({ gigId });
  await poster.acceptGigApplication({ gigId, userId: worker.id });
  assert.deepEqual(await poster.previewDeletion(), {
    surveys: 0,
    gigs: 1,
    teams: 0,
    hasVoters: false,
    hasProfile: false,
  });
  assert.match(
    await (await fetch(`${server.url}/delete-account`)).text(),
    /Surveys that you run.*Gigs that you posted/,
  );

  await poster.deleteMe({ password });
  await server.runJobs();
  const wasTold = async (person) =>
    (await person.listNotifications()).items.some(({ kind }) => kind === 'gig.removed');
  assert.deepEqual([await wasTold(worker), await wasTold(applicant)], [true, true]);
});
