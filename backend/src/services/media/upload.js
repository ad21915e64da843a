import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { DAY } from '@election-platform/contract/limits';
import { lockRow, newId } from '../../db/rows.js';
import { cleanPhoto } from '../../platform/images.js';
import { cancelJob, scheduleJob } from '../../platform/jobs.js';
import { Refusal, refuse } from '../../platform/refusal.js';
import { mediaUrlOf } from './attachments.js';
import { removeFiles, smallKeyOf } from './files.js';

const QUOTA_MB = 200;
// A PDF is stored as it came, and is in memory meanwhile.
const pdfTurns = pLimit(3);

async function refuseOverQuota(q, now, { id, ownerId, bytes }) {
  const { used } = await q
    .selectFrom('media')
    .select((eb) => eb.fn.sum('bytes').as('used'))
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', now - 30 * DAY)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (used + bytes > QUOTA_MB * 1024 * 1024) refuse('upload_quota', { values: { limit: QUOTA_MB } });
}

async function keepUpload(tx, row) {
  // Uploads that arrive together are counted one after another.
  if (!(await lockRow(tx, 'users', row.ownerId))) refuse('sign_in_needed');
  await refuseOverQuota(tx, tx.now, row);
  const kept = await tx
    .insertInto('media')
    .values({ ...row, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: row.id }))
    .returning(['ownerId', 'fileKey'])
    .executeTakeFirst();
  if (kept.ownerId !== row.ownerId) refuse('id_reused');
  await cancelJob(tx, kept.fileKey);
}

async function store(ctx, upload, contentType, { full, small }) {
  const { db, clock, files } = ctx;
  // The file's key is the server's own, so a chosen id can never overwrite someone else's file.
  const fileKey = newId();
  const row = { ...upload, fileKey, contentType, bytes: full.length };
  await refuseOverQuota(db.read, clock.now(), row);
  // The job clears the file away if its row never gets written.
  await db.write((tx) =>
    scheduleJob(tx, 'removeFiles', { keys: [fileKey] }, { runAt: tx.now + DAY, uniqueKey: fileKey }),
  );
  await Promise.all([files.put(fileKey, full), small && files.put(smallKeyOf(fileKey), small)]);
  try {
    await db.write((tx) => keepUpload(tx, row));
  } catch (error) {
    if (error instanceof Refusal) await removeFiles(ctx, [fileKey]);
    throw error;
  }
}

async function storePdf(ctx, upload, path) {
  const full = await readFile(path);
  if (full.toString('latin1', 0, 5) !== '%PDF-') refuse('unsupported_proof', { field: 'file' });
  await store(ctx, upload, 'application/pdf', { full });
}

export async function uploadMedia(ctx, user, { id = newId(), purpose, file }) {
  const { db, clock } = ctx;
  const reply = { url: mediaUrlOf(id) };
  const sent = await db.read.selectFrom('media').select('ownerId').where('id', '=', id).executeTakeFirst();
  if (sent?.ownerId === user.id) return reply;
  const upload = { id, ownerId: user.id, purpose };
  await refuseOverQuota(db.read, clock.now(), { ...upload, bytes: 1 });

  const photo = await cleanPhoto(file.path, user.id);
  if (photo) await store(ctx, upload, 'image/jpeg', photo);
  else if (purpose === 'proof') await pdfTurns(storePdf, ctx, upload, file.path);
  else refuse('unsupported_photo', { field: 'file' });
  return reply;
}
