import { tellWatchers } from '../../platform/live.js';

/** Runs in every write that moves figures. `changed` and `declared` are races' ids; a race is declared once. */
export function announceFigures(tx, electionId, { changed }) {
  for (const subjectId of [electionId, ...changed]) tellWatchers(tx, { type: 'results.updated', subjectId });
}
