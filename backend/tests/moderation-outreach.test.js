import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { publishedSurvey } from './support/surveys.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const GIG = { area: 'North ward', task: 'Come alone at night', fee: '25', currency: 'USD', slots: 1 };
const KINDS = {
  gig: {
    post: (owner) => owner.createGig(GIG),
    text: GIG.task,
    list: (reader) => reader.listGigs(),
    read: (reader, gigId) => reader.getGig({ gigId }),
    takePart: (reader, gigId) => reader.applyForGig({ gigId }),
  },
  survey: {
    post: (owner) => publishedSurvey(server, owner),
    text: 'Do the buses run on time? · Yes · No',
    list: (reader) => reader.listEligibleSurveys(),
    read: (reader, surveyId) => reader.getSurvey({ surveyId }),
    takePart: (reader, surveyId) => reader.answerSurvey({ surveyId, answers: { buses: 'Yes' } }),
  },
};

for (const [kind, { post, text, list, read, takePart }] of Object.entries(KINDS)) {
  const isListed = async (reader, id) => (await list(reader)).items.some((item) => item.id === id);

  test(`a ${kind} is no longer offered once its owner has lost the role`, async () => {
    const [owner, admin] = [await server.person({ roles: ['observer'] }), await server.admin()];
    const { id } = await post(owner);
    assert.ok(await isListed(admin, id));
    await admin.setUserRole({ userId: owner.id, role: 'observer', held: false, reason: 'Forged papers' });
    server.clock.advance(MINUTE);
    assert.equal(await isListed(admin, id), false);
  });

  test(`a reported ${kind} that a moderator hides opens only to its owner, until it is restored`, async () => {
    const owner = await server.person({ roles: ['observer'] });
    const [admin, reader] = [await server.person({ roles: ['admin'] }), await server.person()];
    const { id } = await post(owner);
    const subject = { kind, subjectId: id };
    assert.ok(await isListed(reader, id));
    await reader.reportContent({ ...subject, reason: 'abuse' });
    const reported = (await admin.listModerationCases()).items.find((item) => item.id === id);
    assert.deepEqual([reported.page.kind, reported.text], [kind, text]);

    await admin.moderateContent({ ...subject, decision: 'hide', reason: 'It lures people' });
    assert.ok(!(await isListed(reader, id)));
    await refused(read(reader, id), 'not_found');
    await refused(takePart(reader, id), 'not_found');
    assert.equal((await read(owner, id)).id, id);
    assert.equal((await owner.listModerationNotices({ pageId: id })).items[0].reason, 'It lures people');

    await admin.moderateContent({ ...subject, decision: 'restore', reason: 'It was a mistake' });
    assert.ok(await isListed(reader, id));
    await takePart(reader, id);
  });

  test(`blocking the owner of a ${kind} takes it out of that person's list alone`, async () => {
    const { id } = await post(await server.person({ roles: ['observer'] }));
    const [blocker, other] = await server.people(2);
    await blocker.blockAuthor({ kind, subjectId: id });
    assert.deepEqual([await isListed(blocker, id), await isListed(other, id)], [false, true]);
  });
}
