import { MINUTE } from '@election-platform/contract/limits';
import { changeRow, insertRow, newId } from '../../../src/db/rows.js';
import { onNew, REASON, unique } from './makers.js';
import { ADMIN, each, EVERYONE, OFFICE, SIGNED_IN } from './readers.js';

const AUTHOR = ['author'];

async function aBurst({ server, make }) {
  const startsAt = server.clock.now() - MINUTE;
  const row = {
    id: newId(),
    ...(await make.complaint()),
    startsAt,
    endsAt: startsAt,
    size: 20,
    status: 'open',
  };
  await server.ctx.db.write((tx) => insertRow(tx, 'supportBursts', row));
  return { burstId: row.id, ...REASON };
}

export async function addToScene(scene) {
  const { cast, ids, typed } = scene;
  await cast.freelancer.addTestimony({ complaintId: ids.complaintId, text: typed('It floods my yard too.') });
  await aBurst(scene);
  const { complaintId } = await scene.make.complaint();
  await scene.server.ctx.db.write((tx) =>
    changeRow(tx, 'complaints', complaintId, { status: 'petition', promotedAt: tx.now }),
  );
}

export const expected = {
  ...each(EVERYONE, 'listTestimonies listRecordPetitions exportRecordPetitions compareRecords exportRecords'),
  deleteComplaint: [AUTHOR, onNew('complaint', { unsent: true })],
  removeComplaintLocation: [AUTHOR, onNew('complaint', { part: 'position' })],
  removeDuplicateMark: [
    ['author', 'candidate'],
    async ({ make, cast }) => {
      const [copy, original] = [await make.complaint(), await make.complaint()];
      const mark = { action: 'duplicate', duplicateOfId: original.complaintId, text: 'The same pipe' };
      await cast.candidate.respondToPetition({ ...copy, ...mark });
      return copy;
    },
  ],
  withdrawSupport: [SIGNED_IN, onNew('complaint')],
  addTestimony: [['freelancer'], onNew('resolvedComplaint', { text: 'Me too' })],
  removeTestimony: [SIGNED_IN, onNew('complaint')],
  listSupportBursts: [ADMIN],
  voidSupportBurst: [ADMIN, aBurst],
  keepSupportBurst: [ADMIN, aBurst],
  appealDecision: [
    AUTHOR,
    async ({ make, cast }) => {
      const { complaintId } = await make.complaint();
      await cast.admin.moderateContent({
        kind: 'complaint',
        subjectId: complaintId,
        decision: 'hide',
        ...REASON,
      });
      return { caseId: complaintId, ...REASON };
    },
  ],
  editSavedReply: [
    OFFICE,
    async (_scene, me) => {
      const [{ id: replyId }] = (await me.listSavedReplies()).items;
      return { replyId, title: unique(), text: 'Private saved reply' };
    },
  ],
};
