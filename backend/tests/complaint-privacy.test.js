import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { filedComplaint, gatherSupport, uploadPhoto, WATER_MAIN } from './support/complaints.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());

const sharePage = ({ complaintId }) => fetch(`${server.url}/p/${complaintId}`);
const shareText = async (ref) => (await sharePage(ref)).text();

test('a hidden name appears nowhere, not even to a representative or an administrator', async () => {
  const { area, author, ref } = await filedComplaint(server, { hideName: true });
  const readers = [await server.person({ area }), await server.candidate({ area }), await server.admin()];
  await readers[0].supportComplaint(ref);
  await author.addComplaintPhotos({ ...ref, photoUrls: [await uploadPhoto(author)] });
  await author.postComplaintUpdate({ ...ref, text: 'Worse today.' });
  await server.runJobs();

  const constituencyId = area.id;
  const seen = [await shareText(ref), await server.visitor.getComplaint(ref)];
  for (const reader of readers) {
    seen.push(
      await reader.getComplaint(ref),
      await reader.listComplaints({ constituencyId }),
      await reader.listNotifications(),
    );
    seen.push(
      await reader.findSimilarComplaints({ constituencyId, title: WATER_MAIN.title }),
      await reader.exportMe(),
    );
  }
  assert.match(JSON.stringify(seen), /Worse today/);
  assert.doesNotMatch(JSON.stringify(seen), new RegExp(`Amara|${author.id}`));
  assert.equal((await author.getComplaint(ref)).authorName, 'Amara Lindo');
});

test('an author can hide their name later, on their updates too', async () => {
  const { author, ref } = await filedComplaint(server);
  const [supporter] = await gatherSupport(server, ref, 1);
  await author.postComplaintUpdate({ ...ref, text: 'Worse today.' });
  await refused(supporter.hideComplaintName({ ...ref, hideName: true }), 'not_the_author');
  await author.hideComplaintName({ ...ref, hideName: true });
  assert.doesNotMatch(JSON.stringify(await supporter.getComplaint(ref)), new RegExp(`Amara|${author.id}`));
});

test('blocking an author reveals none of their unsigned complaints', async () => {
  const { area, author, ref: signed } = await filedComplaint(server);
  const unsigned = await author.createComplaint({ ...WATER_MAIN, constituencyId: area.id, hideName: true });
  const { responses } = await author.postComplaintUpdate({ complaintId: unsigned.id, text: 'Worse today.' });
  const [first, second, third] = await server.people(3, { area });
  const listed = async (reader) =>
    (await reader.listComplaints({ scope: 'areas' })).items.map(({ id }) => id);

  await first.blockAuthor({ kind: 'complaint', subjectId: signed.complaintId });
  assert.deepEqual(await listed(first), [unsigned.id]);
  assert.equal((await first.getComplaint({ complaintId: unsigned.id })).responses.length, 1);
  await second.blockAuthor({ kind: 'complaint', subjectId: unsigned.id });
  assert.deepEqual(await listed(second), [signed.complaintId]);
  await third.blockAuthor({ kind: 'response', subjectId: responses[0].id });
  assert.deepEqual(await listed(third), [signed.complaintId]);
  for (const reader of [second, third])
    assert.doesNotMatch(JSON.stringify(await reader.exportMe()), new RegExp(`Amara|${author.id}`));
});

test("a former user's complaint stays, without name, photos or place, and their supports go", async () => {
  const { area, author, ref } = await filedComplaint(server, {
    place: 'Outside 4 Wren Close',
    lat: 1,
    lng: 2,
  });
  const other = await filedComplaint(server);
  const photo = await uploadPhoto(author);
  await author.addComplaintPhotos({ ...ref, photoUrls: [photo] });
  await author.postComplaintUpdate({ ...ref, text: 'Worse today.' });
  await author.supportComplaint(other.ref);
  await other.author.resolveOwnComplaint({ ...other.ref, text: 'Mended.' });
  await author.voteOnFix({ ...other.ref, isFixed: true });
  const data = await author.exportMe();
  assert.deepEqual([data.complaints[0].place, data.supports.length], ['Outside 4 Wren Close', 1]);
  await author.deleteMe({ password: PASSWORD });

  const { authorName, authorId, photoUrls, place, lat, responses } = await server.visitor.getComplaint(ref);
  assert.deepEqual(
    [authorName, authorId, photoUrls, place, lat, responses[0].authorName],
    [null, null, [], null, null, null],
  );
  assert.match(await shareText(ref), /Former user/);
  assert.equal((await fetch(server.url + photo)).status, 404);
  assert.deepEqual((await server.visitor.listComplaints({ constituencyId: area.id, q: 'wren' })).items, []);
  const { supportCount, fixVotes, status } = await server.visitor.getComplaint(other.ref);
  assert.deepEqual([supportCount, fixVotes.fixed, status], [0, 0, 'resolved']);
});

test('a hidden complaint leaves lists, search, its share page and its photos, and its author sees why', async () => {
  const { area, author, ref } = await filedComplaint(server);
  const photo = await uploadPhoto(author);
  await author.addComplaintPhotos({ ...ref, photoUrls: [photo] });
  const [admin, reader] = [await server.admin(), await server.person({ area })];
  await admin.moderateContent({
    kind: 'complaint',
    subjectId: ref.complaintId,
    decision: 'hide',
    reason: 'It names a child.',
  });

  assert.deepEqual((await reader.listComplaints({ scope: 'areas', q: 'burst' })).items, []);
  await refused(reader.getComplaint(ref), 'not_found');
  await refused(reader.supportComplaint(ref), 'not_found');
  assert.deepEqual([(await sharePage(ref)).status, (await fetch(server.url + photo)).status], [404, 404]);
  assert.equal((await author.listComplaints({ scope: 'mine' })).items[0].hiddenReason, 'It names a child.');
  await refused(author.editComplaint({ ...ref, title: 'Other words' }), 'complaint_hidden');
});

test('the share page has preview tags and no script, keeps text as text, and is under 20 KB at its worst', async () => {
  const { area, ref } = await filedComplaint(server, {
    title: '<script>'.padEnd(120, '"'),
    body: '"'.repeat(2000),
  });
  const candidate = await server.candidate({ area, name: '"'.repeat(100) });
  await candidate.respondToPetition({ ...ref, action: 'respond', text: '"'.repeat(2000) });
  const page = await shareText(ref);
  assert.ok(Buffer.byteLength(page) < 20_000, `${Buffer.byteLength(page)} bytes`);
  assert.doesNotMatch(page, /<script/);
  assert.match(page, /property="og:title" content="&lt;script&gt;/);
  assert.match(page, /Latest response/);
  assert.ok(page.includes(`href="/complaints/${ref.complaintId}"`));
  for (const complaintId of [randomUUID(), 'nonsense'])
    assert.equal((await sharePage({ complaintId })).status, 404);
});
