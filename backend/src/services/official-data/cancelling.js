import { chunksOf, groupBy, newId } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { resultsOf } from '../elections/queries.js';
import { announceFigures } from './announce.js';
import { snapshotOf } from './corrections.js';
import { isCancelled } from './figures.js';

/** A cancelled race has no winner. Its win is set aside in a public correction, and returns if the race is reinstated. */
export async function settleCancellations(tx, election, reason) {
  const wins = await resultsOf(tx, election.id)
    .selectAll('results')
    .select('schedule')
    .where((eb) => eb.or({ isWinner: 1, annulledWin: 1 }))
    .execute();
  const isWrong = (win) => Boolean(win.isWinner) === isCancelled(election, win);
  const races = groupBy(wins.filter(isWrong), 'constituencyId');

  for (const [constituencyId, results] of races) {
    const isWinner = results[0].annulledWin;
    if (!isWinner && !reason) refuse('correction_needs_reason', { field: 'reason' });
    const ids = results.map(({ id }) => id);
    await tx
      .updateTable('results')
      .set({ isWinner, annulledWin: 1 - isWinner })
      .where('id', 'in', ids)
      .execute();
    const times = { figuresAt: tx.now, declaredAt: isWinner ? tx.now : null };
    await tx.updateTable('constituencies').set(times).where('id', '=', constituencyId).execute();
    const [previous, corrected] = [!isWinner, isWinner].map((stands) =>
      snapshotOf({
        constituency: { stage: stands ? 'final' : 'cancelled' },
        results: results.map((result) => ({ ...result, isWinner: stands })),
      }),
    );
    await tx
      .insertInto('corrections')
      .values({ id: newId(), constituencyId, reason: reason ?? '', previous, corrected, createdAt: tx.now })
      .execute();
  }
  if (races.size) await announceFigures(tx, election.id, { changed: [...races.keys()], declared: [] });
}

/** A win that was set aside does not return once the race has other votes. */
export async function forgetAnnulledWins(tx, raceIds = []) {
  for (const ids of chunksOf(raceIds))
    await tx.updateTable('results').set({ annulledWin: 0 }).where('constituencyId', 'in', ids).execute();
}
