import { TOPICS } from '@election-platform/contract/guide-rules';
import { isoTime } from '../../db/rows.js';
import { electionRow, viewOfElection } from '../elections/views.js';

/** Each topic's latest `count` versions. */
export function latestVersions(q, electionId, count) {
  const newer = (eb) =>
    eb
      .selectFrom('guideVersions as newer')
      .select('newer.id')
      .where('newer.electionId', '=', electionId)
      .whereRef('newer.topic', '=', 'guideVersions.topic')
      .where('newer.number', '=', eb('guideVersions.number', '+', count));
  return q
    .selectFrom('guideVersions')
    .selectAll('guideVersions')
    .where('electionId', '=', electionId)
    .where((eb) => eb.not(eb.exists(newer(eb))))
    .orderBy('number', 'desc');
}

export const contentOf = ({ body, sourceName, sourceUrl, checkedOn }) => ({
  body,
  sourceName,
  sourceUrl,
  checkedOn,
});

/** What the public reads, in the order of the outline. */
export async function publishedParts(q, electionId) {
  const rows = await latestVersions(q, electionId, 1).where('body', 'is not', null).execute();
  return rows
    .sort((a, b) => TOPICS.indexOf(a.topic) - TOPICS.indexOf(b.topic))
    .map((row) => ({ topic: row.topic, ...contentOf(row), publishedAt: isoTime(row.publishedAt) }));
}

export async function getGuide({ db, clock }, _visitor, { electionId }) {
  const election = viewOfElection(await electionRow(db.read, electionId), clock.now());
  return { election, parts: await publishedParts(db.read, electionId) };
}
