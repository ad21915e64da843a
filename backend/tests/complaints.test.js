import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { filedComplaint, gatherSupport, uploadPhoto, WATER_MAIN } from './support/complaints.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());

test('a complaint with two photos is open, unsupported, public, and reaches its representatives', async () => {
  const area = await server.area('Hendon');
  const author = await server.person({ area, name: 'Amara Lindo' });
  const candidate = await server.candidate({ area, name: 'Miriam Okafell', holdsOffice: true });
  const photoUrls = [await uploadPhoto(author), await uploadPhoto(author)];
  const { id } = await author.createComplaint({
    ...WATER_MAIN,
    constituencyId: area.id,
    photoUrls,
    lat: 51.5,
    lng: -0.2,
  });

  const seen = await server.visitor.getComplaint({ complaintId: id });
  assert.deepEqual(
    [
      seen.status,
      seen.supportCount,
      seen.authorName,
      seen.constituencyName,
      seen.photoUrls,
      seen.lat,
      seen.responses,
    ],
    ['open', 0, 'Amara Lindo', 'Hendon', photoUrls, 51.5, []],
  );
  assert.equal((await fetch(server.url + photoUrls[0])).status, 200);
  const recipients = [{ profileId: candidate.profileId, name: 'Miriam Okafell', holdsOffice: true }];
  assert.deepEqual((await author.listComplaintRecipients({ constituencyId: area.id })).items, recipients);
  const { items } = await candidate.listNotifications();
  assert.deepEqual(
    items.map(({ kind, title }) => [kind, title]),
    [['petition.filed', WATER_MAIN.title]],
  );
});

test('a complaint whose reply was lost and is sent three more times is one record', async () => {
  const area = await server.area();
  const author = await server.person({ area });
  const input = { ...WATER_MAIN, id: randomUUID(), constituencyId: area.id };
  const replies = await Promise.all([1, 2, 3, 4].map(() => author.createComplaint(input)));
  assert.deepEqual(
    replies.map(({ id }) => id),
    Array(4).fill(input.id),
  );
  assert.equal((await author.listComplaints({ scope: 'mine' })).items.length, 1);
  await refused((await server.person()).createComplaint(input), 'id_reused');
});

test('bad input is refused by field, and nothing is filed', async () => {
  const area = await server.area();
  const author = await server.person({ area });
  const valid = { ...WATER_MAIN, constituencyId: area.id };
  const faults = {
    title: { title: 'Pipe' },
    body: { body: 'x'.repeat(2001) },
    category: { category: 'weather' },
    constituencyId: { constituencyId: randomUUID() },
    lat: { lng: 3 },
    photoUrls: { photoUrls: [await uploadPhoto(await server.person())] },
  };
  for (const [field, fault] of Object.entries(faults)) {
    const { status, body } = await author.attempt('createComplaint', { ...valid, ...fault });
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, [field]]);
  }
  assert.deepEqual((await author.listComplaints({ scope: 'mine' })).items, []);
});

test('the author alone can edit, until the first support', async () => {
  const { area, author, ref } = await filedComplaint(server, { place: 'Mill Lane', lat: 1, lng: 2 });
  const edited = await author.editComplaint({ ...ref, title: 'Geyser in the road', lat: null });
  assert.deepEqual(
    [edited.body, edited.place, edited.lat, edited.lng],
    [WATER_MAIN.body, 'Mill Lane', null, null],
  );
  const count = async (q) => (await author.listComplaints({ constituencyId: area.id, q })).items.length;
  assert.deepEqual([await count('geyser'), await count('burst')], [1, 0]);

  const [supporter] = await gatherSupport(server, ref, 1);
  await refused(supporter.editComplaint({ ...ref, title: 'Something else' }), 'not_the_author');
  await refused(author.editComplaint({ ...ref, title: 'Something else' }), 'complaint_frozen');
});

test('photos can follow a complaint, four at most, and the author can take one off', async () => {
  const { author, ref } = await filedComplaint(server);
  const urls = await Promise.all([1, 2, 3, 4, 5].map(() => uploadPhoto(author)));
  const four = { ...ref, photoUrls: urls.slice(0, 4) };
  await author.addComplaintPhotos(four);
  assert.deepEqual((await author.addComplaintPhotos(four)).photoUrls, four.photoUrls);
  await refused(author.addComplaintPhotos({ ...ref, photoUrls: [urls[4]] }), 'too_many_photos');

  const stranger = await server.person();
  const first = { ...ref, mediaId: urls[0].slice(-36) };
  await refused(
    stranger.addComplaintPhotos({ ...ref, photoUrls: [await uploadPhoto(stranger)] }),
    'not_the_author',
  );
  await refused(stranger.removeComplaintPhoto(first), 'not_the_author');
  await author.removeComplaintPhoto(first);
  assert.equal((await fetch(server.url + urls[0])).status, 404);
});

test('an update joins the timeline once, and an author cannot post without end', async () => {
  const { author, ref } = await filedComplaint(server);
  const update = { ...ref, id: randomUUID(), text: 'Now it reaches the school.' };
  await author.postComplaintUpdate(update);
  const { responses, status } = await author.postComplaintUpdate(update);
  assert.deepEqual(
    [status, responses.map(({ text, byAuthor }) => [text, byAuthor])],
    ['open', [[update.text, true]]],
  );
  await refused((await server.person()).postComplaintUpdate(update), 'not_the_author');
  for (let posted = 1; posted < 30; posted++) await author.postComplaintUpdate({ ...ref, text: 'Still.' });
  await refused(author.postComplaintUpdate({ ...ref, text: 'Still.' }), 'too_many_updates');
});

test('an author can reopen once, within 14 days, to a petition only if it was one', async () => {
  const [small, large, late] = [
    await filedComplaint(server),
    await filedComplaint(server),
    await filedComplaint(server),
  ];
  const [supporter] = await gatherSupport(server, large.ref, 50);
  const reopen = ({ author, ref }) => author.reopenComplaint({ ...ref, text: 'It is back.' });
  const resolve = ({ author, ref }) => author.resolveOwnComplaint({ ...ref, text: 'Mended.' });
  await refused(reopen(small), 'complaint_not_closed');
  const [{ closedAt, viewer }] = await Promise.all([small, large, late].map(resolve));
  assert.equal(Date.parse(viewer.reopenUntil) - Date.parse(closedAt), 14 * DAY);
  await refused(reopen({ ...large, author: supporter }), 'not_the_author');

  server.clock.advance(14 * DAY - MINUTE);
  assert.equal((await reopen(small)).status, 'open');
  const { status, supportCount, responses } = await reopen(large);
  assert.deepEqual(
    [status, supportCount, responses.map(({ action }) => action)],
    ['petition', 50, ['resolve', 'reopen']],
  );
  await resolve(large);
  await refused(reopen(large), 'already_reopened');
  server.clock.advance(2 * MINUTE);
  await refused(reopen(late), 'reopen_too_late');
});

test('supporters say whether it is fixed, one answer each, and a reopening clears the tally', async () => {
  const { author, ref } = await filedComplaint(server);
  const [first, second] = await gatherSupport(server, ref, 2);
  const tally = async () => (await server.visitor.getComplaint(ref)).fixVotes;
  await refused(first.voteOnFix({ ...ref, isFixed: true }), 'complaint_not_resolved');
  await author.resolveOwnComplaint({ ...ref, text: 'Mended.' });
  await refused(author.voteOnFix({ ...ref, isFixed: true }), 'supporters_only');

  await Promise.all([first, first, second].map((person) => person.voteOnFix({ ...ref, isFixed: true })));
  assert.deepEqual(await tally(), { fixed: 2, notFixed: 0 });
  await second.voteOnFix({ ...ref, isFixed: false });
  assert.deepEqual(await tally(), { fixed: 1, notFixed: 1 });
  await author.reopenComplaint({ ...ref, text: 'It is back.' });
  assert.deepEqual(await tally(), { fixed: 0, notFixed: 0 });
  assert.equal((await second.getComplaint(ref)).viewer.fixVote, null);
});

test('a duplicate and its original link to each other', async () => {
  const { area, author, ref } = await filedComplaint(server);
  const { id } = await author.createComplaint({ ...WATER_MAIN, constituencyId: area.id });
  const candidate = await server.candidate({ area });
  await candidate.respondToPetition({
    complaintId: id,
    action: 'duplicate',
    duplicateOfId: ref.complaintId,
    text: 'The same main.',
  });
  assert.equal((await author.getComplaint({ complaintId: id })).duplicateOfId, ref.complaintId);
  assert.deepEqual((await author.getComplaint(ref)).duplicates, [
    { id, title: WATER_MAIN.title, supportCount: 0 },
  ]);
});
