import { findRow, isoTime } from '../../db/rows.js';
import { mediaIdOf } from '../media/attachments.js';
import { getStationWork } from './station.js';

const MOST_PHOTOS_SHOWN = 40;

/** A station's work with the bytes of its newest photos, by URL, so that a page of it needs no server. */
export async function gatherEvidence(ctx, user, input) {
  const q = ctx.db.read;
  const station = await getStationWork(ctx, user, input);
  const pictures = new Map();
  for (const { url } of station.counts.flatMap(({ photos }) => photos).slice(-MOST_PHOTOS_SHOWN)) {
    const media = await findRow(q, 'media', mediaIdOf(url));
    if (media && !media.hiddenAt) pictures.set(url, await ctx.files.get(media.fileKey));
  }
  return {
    station,
    pictures,
    team: await findRow(q, 'teams', input.teamId),
    election: await findRow(q, 'elections', station.electionId),
    madeAt: isoTime(ctx.clock.now()),
  };
}
