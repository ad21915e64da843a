import { evidencePage } from '../pages/evidence/page.js';
import { languageOf } from '../platform/words.js';
import { gatherEvidence } from '../services/board/evidence.js';

export { decideCount } from '../services/counts/decisions.js';
export { listCountDifferences } from '../services/counts/differences.js';
export { addCountPhotos, sendCount } from '../services/counts/send.js';
export { getCountTotals } from '../services/counts/totals.js';

export async function getCountEvidence(ctx, user, input, req) {
  const page = evidencePage(await gatherEvidence(ctx, user, input), languageOf(req));
  return { name: 'evidence.html', body: String(page) };
}
