import { newId } from '../../db/rows.js';
import { isPublished, winnersOf } from './figures.js';

const profilesOf = (results) => new Set(results.map((result) => result.candidateProfileId).filter(Boolean));

/**
 * The candidacies that a change to one ballot makes or alters: those who stand in a coming race get one, and the
 * area's latest winners hold the office. Only what changed counts, so a candidacy that was ended stays ended.
 */
export function candidacyChanges({ election, hasBegun, now }, { before, after, elsewhere, candidacies }) {
  const wanted = new Map();
  const current = new Map(candidacies.map((candidacy) => [candidacy.profileId, candidacy]));
  const [stood, won, winners] = [before.results, winnersOf(before.results), winnersOf(after.results)].map(
    profilesOf,
  );

  if (!hasBegun || (election.status === 'upcoming' && !isPublished(after.results))) {
    for (const id of profilesOf(after.results)) if (!stood.has(id) && !current.has(id)) wanted.set(id, 0);
  }
  const isLatest = hasBegun && !winnersOf(elsewhere).some(({ date }) => date > election.date);
  const newWinners = [...winners].filter((id) => !won.has(id));
  if (isLatest) {
    const former = [...won, ...(newWinners.length ? profilesOf(winnersOf(elsewhere)) : [])];
    for (const id of former) if (!winners.has(id) && current.has(id)) wanted.set(id, 0);
    for (const id of newWinners) wanted.set(id, 1);
  }
  return [...wanted]
    .filter(([profileId, holdsOffice]) => current.get(profileId)?.holdsOffice !== holdsOffice)
    .map(([profileId, holdsOffice]) => {
      const { areaId } = after.constituency;
      return { id: newId(), profileId, areaId, holdsOffice, createdAt: now };
    });
}
