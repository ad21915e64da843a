import { tellWatchers } from '../../platform/live.js';
import { tellFollowers } from '../live-results/following.js';

/** Runs in every write to an election. `changed` and `declared` are the ids of races whose figures moved; a race is declared once. */
export async function announceFigures(tx, electionId, { changed = [], declared = [] } = {}) {
  for (const subjectId of [electionId, ...changed]) tellWatchers(tx, { type: 'results.updated', subjectId });
  await tellFollowers(tx, declared);
}
