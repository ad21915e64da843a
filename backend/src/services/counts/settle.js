import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/prepared.js';
import { changeRow, insertRows } from '../../db/rows.js';
import { announceWork } from '../polling/announce.js';
import { reviseWork } from '../polling/visits.js';
import { reconcile } from './reconcile.js';
import { countsAt } from './records.js';

export const SPOILT = 'spoilt';

/** A sheet's figures as `[a result's id or SPOILT, n]`. */
export const linesOf = (sheet) =>
  sheet ? [...Object.entries(sheet.votes), [SPOILT, sheet.spoiltBallots]] : [];

export function addLines(totals, sheet, sign = 1) {
  for (const [figure, value] of linesOf(sheet)) totals.set(figure, (totals.get(figure) ?? 0) + sign * value);
  return totals;
}

const addToTotals = prepared((tx, rows) =>
  tx
    .insertInto('runningTotals')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['roundId', 'constituencyId', 'figure'])
        .doUpdateSet({ total: sql`"runningTotals".total + excluded.total` }),
    ),
);
const takeTally = preparedRow((tx, tally) =>
  tx
    .deleteFrom('stationTallies')
    .where((eb) => eb.and(tally))
    .returning('figures'),
);
const talliesOfWork = prepared((tx, workId) =>
  tx.selectFrom('stationTallies').select('outcome').where('workId', '=', workId),
);

async function moveTotals(tx, race, before, after) {
  const changes = [...addLines(addLines(new Map(), before, -1), after)].filter(([, change]) => change);
  // One order for every writer, so that two stations cannot wait for each other's rows.
  const rows = changes.sort().map(([figure, total]) => ({ ...race, figure, total }));
  if (rows.length) await addToTotals(tx, rows);
}

export const countsOfRace = async (tx, work, constituencyId) =>
  (await countsAt(tx, [work.id])).filter((count) => count.constituencyId === constituencyId);

/** Brings a locked station's state and the running totals in line with its counts of a race. Gives what `reconcile` did. */
export async function settleRace(tx, place, constituencyId, ballots) {
  const { work, station } = place;
  const counts = await countsOfRace(tx, work, constituencyId);
  const settled = reconcile(counts, station.booths);
  const { outcome, figures, disputed } = settled;
  for (const count of counts) {
    const isDisputed = Number(disputed.includes(count));
    if (isDisputed !== count.isDisputed) await changeRow(tx, 'counts', count.id, { isDisputed });
  }

  const race = { roundId: work.roundId, constituencyId };
  const tally = { workId: work.id, constituencyId };
  const before = await takeTally(tx, tally);
  if (outcome)
    await insertRows(tx, 'stationTallies', [
      {
        ...tally,
        ...race,
        stationId: station.id,
        outcome,
        figures: figures && JSON.stringify(figures),
      },
    ]);

  const tallies = await talliesOfWork(tx, work.id);
  const unfinished = ['disputed', 'questioned', 'partial'].find((each) =>
    tallies.some((row) => row.outcome === each),
  );
  await reviseWork(tx, place, {
    countOutcome: unfinished ?? (tallies.length >= ballots.length ? 'counted' : null),
  });
  await announceWork(tx, place);
  // Last, since every station of the race waits for these rows until the commit.
  await moveTotals(tx, race, JSON.parse(before?.figures ?? null), figures);
  return settled;
}
