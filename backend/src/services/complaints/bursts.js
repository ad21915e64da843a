import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { DAY, MINUTE } from '@election-platform/contract/limits';
import { changeRow, insertRow, newId } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { notifyAdministrators } from '../notifications/administrators.js';
import { lockAnyComplaint } from './records.js';

const SMALLEST_BURST = 20;
const LOOK_BACK = 2 * DAY;
const LONGEST_LULL = 5 * MINUTE;
/** How many supports make a minute part of a burst. New and older accounts are judged apart, so that voiding one spares the other. */
const BUSY_MINUTE = [
  { isNew: 1, supports: 1 },
  { isNew: 0, supports: 10 },
];

const lookLater = (tx, complaintId, delay) =>
  scheduleJob(
    tx,
    'findSupportBursts',
    { complaintId },
    { runAt: tx.now + delay, uniqueKey: `bursts ${complaintId}` },
  );

/** Given a day's supports before and after a write. Most writes cost nothing, and a very busy petition is looked at seldom. */
export async function watchForBurst(tx, complaintId, before, after) {
  const [step, delay] = after < 500 ? [10, 0] : [500, LONGEST_LULL];
  if (after >= SMALLEST_BURST && Math.floor(before / step) < Math.floor(after / step))
    await lookLater(tx, complaintId, delay);
}

function minutesOf(q, complaintId, isNew, from) {
  const minute = sql`"createdAt" / ${sql.lit(MINUTE)}`;
  return q
    .selectFrom('supports')
    .select(({ fn }) => [
      fn.min('createdAt').as('startsAt'),
      fn.max('createdAt').as('endsAt'),
      fn.countAll().as('size'),
      fn.sum('isConfirmed').as('confirmedCount'),
      fn.sum('isResident').as('residentCount'),
    ])
    .where((eb) => eb.and({ complaintId, isNew }))
    .where('createdAt', '>=', from)
    .groupBy(minute)
    .orderBy('startsAt')
    .execute();
}

function runsOf(minutes) {
  const runs = [];
  for (const minute of minutes) {
    const run = runs.at(-1);
    if (run && minute.startsAt - run.endsAt <= LONGEST_LULL) {
      run.endsAt = minute.endsAt;
      for (const count of ['size', 'confirmedCount', 'residentCount']) run[count] += minute[count];
    } else runs.push({ ...minute });
  }
  return runs.filter(({ size }) => size >= SMALLEST_BURST);
}

// A rush of a few seconds can straddle the turn of a minute, which leaves a thin slice on one side.
const touches = (a, b) => Math.max(a.startsAt - b.endsAt, b.startsAt - a.endsAt) < 2000;

const latestBurst = (q, complaintId, isNew) =>
  q
    .selectFrom('supportBursts')
    .selectAll()
    .where((eb) => eb.and({ complaintId, isNew }))
    .orderBy('endsAt', 'desc')
    .executeTakeFirst();

async function lookAt(q, now, complaintId, isNew) {
  const latest = await latestBurst(q, complaintId, isNew);
  const open = latest?.status === 'open' && latest;
  const from = open ? open.startsAt : Math.max(latest?.endsAt ?? 0, now - LOOK_BACK) + 1;
  return { latest, open, minutes: await minutesOf(q, complaintId, isNew, from) };
}

async function findOfKind(tx, complaintId, { isNew, supports }, look) {
  const stillHolds = look && isDeepStrictEqual(look.latest, await latestBurst(tx, complaintId, isNew));
  const { open, minutes } = stillHolds ? look : await lookAt(tx, tx.now, complaintId, isNew);
  const isBusy = (minute, index) =>
    minutes
      .slice(Math.max(0, index - 1), index + 2)
      .some((near) => near.size >= supports && touches(minute, near));

  for (const run of runsOf(minutes.filter(isBusy))) {
    if (open && run.startsAt <= open.endsAt) await changeRow(tx, 'supportBursts', open.id, run);
    else {
      await insertRow(tx, 'supportBursts', { id: newId(), complaintId, isNew, ...run, status: 'open' });
      await notifyAdministrators(tx, { kind: 'burst.found', subjectId: complaintId });
    }
  }
  // Supports that are still arriving may make or enlarge a burst before a write next asks for a look.
  if (tx.now - minutes.at(-1)?.endsAt < LONGEST_LULL) await lookLater(tx, complaintId, LONGEST_LULL);
}

/** Records a complaint's new bursts, and brings the one that is still growing up to date. */
export async function findSupportBursts(tx, { complaintId, looks = [] }) {
  if (!(await lockAnyComplaint(tx, complaintId))) return;
  for (const [index, kind] of BUSY_MINUTE.entries()) await findOfKind(tx, complaintId, kind, looks[index]);
}

/** The same as a job. It goes through a large petition's supports first, so that no write waits for that. */
export async function lookForBursts({ db, clock }, { complaintId }) {
  const looks = await Promise.all(
    BUSY_MINUTE.map(({ isNew }) => lookAt(db.aside, clock.now(), complaintId, isNew)),
  );
  await db.write((tx) => findSupportBursts(tx, { complaintId, looks }));
}
