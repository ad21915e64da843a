import { editBlocker, isAuthor } from '@election-platform/contract/complaint-rules';
import { preparedRow } from '../../db/prepared.js';
import { skipExisting } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { refuse, refuseIf } from '../../platform/refusal.js';
import { refuseStale } from '../../platform/versions.js';
import { currentArea } from '../areas/areas.js';
import { attachMedia } from '../media/attachments.js';
import { announceFiling, tellViewers } from './announce.js';
import { retitleTasks } from './assignments.js';
import { detailOf, detailOfComplaint, versionOfComplaint } from './detail.js';
import { requireMayPost } from './nameless.js';
import { representativesOf } from './recipients.js';
import { changeComplaint, lockComplaint } from './records.js';
import { indexComplaint, reindexComplaint } from './search.js';
import { viewsOfComplaints } from './views.js';

const attachPhotos = (tx, user, subjectId, urls) =>
  attachMedia(tx, user, { purpose: 'complaint', subjectId, urls });

const insertIfNew = preparedRow((tx, values) =>
  skipExisting(tx.insertInto('complaints').values(values)).returningAll(),
);

const otherBearerOfPhotos = preparedRow((tx, id) => {
  const rowIn = (table) => tx.selectFrom(table).select('id').where('id', '=', id);
  return rowIn('responses').unionAll(rowIn('testimonies'));
});

async function insertComplaint(tx, values) {
  // Photos hang on an id alone, so a complaint that took a response's id could add photos to that response.
  const taken = await otherBearerOfPhotos(tx, values.id);
  return (!taken && (await insertIfNew(tx, values))) || refuse('id_reused');
}

async function fileComplaint(ctx, tx, user, id, input) {
  const { title, body, category, place, lat, lng, photoUrls } = input;
  await requireMayPost(tx, user, input);
  const area = await currentArea(tx, input.constituencyId);
  const row = await insertComplaint(tx, {
    id,
    title,
    body,
    category,
    place,
    lat,
    lng,
    authorId: user.id,
    hideName: Number(input.hideName),
    areaId: area.id,
    status: 'open',
    createdAt: tx.now,
  });
  const recipients = await representativesOf(tx, area.id);
  await attachPhotos(tx, user, id, photoUrls);
  await indexComplaint(tx, row);
  await announceFiling(tx, row, recipients);

  const [complaint] = await viewsOfComplaints(
    tx,
    [{ authorName: user.name, areaName: area.name, hasMedia: photoUrls.length > 0, ...row }],
    user,
  );
  return detailOf(ctx, row, user, { complaint, recipients });
}

export function createComplaint(ctx, user, input) {
  return ctx.db.write(async (tx) => {
    let filed;
    const complaintId = await once(tx, user, input.id, 'complaint.create', async (id) => {
      filed = await fileComplaint(ctx, tx, user, id, input);
    });
    return filed ?? detailOfComplaint(ctx, tx, complaintId, user);
  });
}

export function editComplaint(ctx, user, { complaintId, title, body, category, place, lat, lng, version }) {
  const moved = lat !== undefined || lng !== undefined;
  return ctx.db.write(async (tx) => {
    const complaint = await lockComplaint(tx, complaintId, user);
    refuseIf(editBlocker(complaint, user));
    refuseStale(version, versionOfComplaint(complaint));
    await requireMayPost(tx, user, complaint);
    const content = {
      title: title ?? complaint.title,
      body: body ?? complaint.body,
      category: category ?? complaint.category,
      place: place === undefined ? complaint.place : place,
      ...(moved && { lat: lat ?? null, lng: lng ?? null }),
    };
    await changeComplaint(tx, complaintId, content);
    await reindexComplaint(tx, { ...complaint, ...content });
    await retitleTasks(tx, complaintId, complaint.title, content.title);
    tellViewers(tx, complaintId);
    return detailOfComplaint(ctx, tx, complaintId, user);
  });
}

/** For what an author may do whatever the status: a queued photo can arrive late, and exposure can be undone. */
export async function lockOwn(tx, complaintId, user) {
  const complaint = await lockComplaint(tx, complaintId, user);
  if (!isAuthor(complaint, user)) refuse('not_the_author');
  tellViewers(tx, complaintId);
  return complaint;
}

export function addComplaintPhotos(ctx, user, { complaintId, photoUrls }) {
  return ctx.db.write(async (tx) => {
    await requireMayPost(tx, user, await lockOwn(tx, complaintId, user));
    await attachPhotos(tx, user, complaintId, photoUrls);
    return detailOfComplaint(ctx, tx, complaintId, user);
  });
}
