import { sheetsAgree, sumOf } from '@election-platform/contract/count-rules';
import { groupBy } from '../../db/rows.js';

export const isLive = ({ standing }) => ['received', 'accepted', 'questioned'].includes(standing);

/** Whether another witness gives the same figures. Nobody confirms their own by entering them for a member. */
export const isConfirmed = (count, ofStation) =>
  ofStation.some(
    (other) =>
      isLive(other) &&
      other.visitId !== count.visitId &&
      (!other.authorId || other.authorId !== count.authorId) &&
      other.constituencyId === count.constituencyId &&
      other.booth === count.booth &&
      sheetsAgree(other, count),
  );

/** What the live counts of one sheet say. */
function readSheet(counts) {
  const has = (standing) => counts.some((count) => count.standing === standing);
  if (counts.some((one) => counts.some((other) => !sheetsAgree(one, other))))
    return { outcome: 'disputed', counts };
  if (has('questioned') && !has('accepted')) return { outcome: 'questioned', counts };
  const given = (name) => counts.find((count) => count[name] !== null)?.[name] ?? null;
  const figures = {
    votes: counts[0].votes,
    spoiltBallots: given('spoiltBallots'),
    ballotsCast: given('ballotsCast'),
  };
  return { outcome: 'counted', counts, figures };
}

function addUp(sheets) {
  const total = (figures) => (figures.every((figure) => figure == null) ? null : sumOf(figures));
  // A sum of the booths that happen to give it would pass for the station's.
  const ofAll = (name) =>
    sheets.some((sheet) => sheet[name] === null) ? null : sumOf(sheets.map((sheet) => sheet[name]));
  const candidates = Object.keys(Object.assign({}, ...sheets.map(({ votes }) => votes)));
  return {
    votes: Object.fromEntries(candidates.map((id) => [id, total(sheets.map(({ votes }) => votes[id]))])),
    spoiltBallots: ofAll('spoiltBallots'),
    ballotsCast: ofAll('ballotsCast'),
  };
}

/**
 * What one race's counts at a station come to: an `outcome` (null without a live count), the `figures` that enter the
 * totals, and the counts that are `disputed`. A count of the whole station stands in for its booths, never beside them.
 */
export function reconcile(counts, boothCount) {
  const live = counts.filter(isLive);
  const sheets = new Map([...groupBy(live, 'booth')].map(([booth, ofSheet]) => [booth, readSheet(ofSheet)]));
  const having = (outcome) => [...sheets.values()].filter((sheet) => sheet.outcome === outcome);
  const held = (outcome, disputed = []) => ({ outcome, figures: null, disputed });
  if (!live.length) return held(null);
  if (having('disputed').length)
    return held(
      'disputed',
      having('disputed').flatMap((sheet) => sheet.counts),
    );
  if (having('questioned').length) return held('questioned');

  const whole = sheets.get(0)?.figures;
  const booths = [...sheets].filter(([booth]) => booth).map(([, sheet]) => sheet.figures);
  const hasEveryBooth = booths.length >= Math.max(boothCount ?? 0, 1, ...sheets.keys());
  if (whole && hasEveryBooth && !sheetsAgree(whole, addUp(booths))) return held('disputed', live);
  return {
    outcome: whole || hasEveryBooth ? 'counted' : 'partial',
    figures: whole ?? addUp(booths),
    disputed: [],
  };
}
