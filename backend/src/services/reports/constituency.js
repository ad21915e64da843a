import { found } from '../../platform/refusal.js';
import { locateConstituency } from '../elections/boundaries.js';
import { findReport } from './readers.js';

const ELECTIONS_TRIED = 10;

/** The constituency, of the latest election that has one there, in which a report was sent. */
export async function getReportConstituency(ctx, user, { reportId }) {
  const q = ctx.db.read;
  const { lat, lng } = found(await findReport(q, user, reportId));
  const latest = q.selectFrom('elections').select('id').orderBy('date', 'desc').limit(ELECTIONS_TRIED);
  for (const { id: electionId } of lat === null ? [] : await latest.execute()) {
    const { constituency } = await locateConstituency(ctx, user, { electionId, lat, lng });
    if (constituency) return { constituencyId: constituency.id };
  }
  return { constituencyId: null };
}
