import { metresBetween } from '@election-platform/contract/geo';
import { changeRow, isoTime } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { announceWork } from './announce.js';
import { requireStation } from './directory.js';
import { enterStation, keepRecord, phoneTime } from './visits.js';

/** Makes a call of `record(tx, place, input)`, which runs once for each id. */
export const stationWrite = (kind, record) => async (ctx, user, input) => {
  const station = await requireStation(ctx, input.stationId);
  await ctx.db.write((tx) =>
    once(tx, user, input.id, kind, async (id) => {
      const place = await enterStation(tx, user, station, input);
      await record(tx, place, { ...input, id });
      await announceWork(tx, place);
    }),
  );
};

// The first arrival stands. A later one can only add the distance that it went without.
export const reportArrival = stationWrite('station.arrive', (tx, { station, visit }, input) => {
  const isPlaced = input.lat != null && station.lat !== null;
  return changeRow(tx, 'visits', visit.id, {
    arrivedAt: visit.arrivedAt ?? phoneTime(tx, input),
    arrivalReceivedAt: visit.arrivalReceivedAt ?? tx.now,
    metres: visit.metres ?? (isPlaced ? Math.round(metresBetween(input, station)) : null),
  });
});

export const readingsOf = (q) =>
  q
    .selectFrom('turnoutReadings')
    .innerJoin('visits', 'visits.id', 'visitId')
    .selectAll('turnoutReadings')
    .orderBy('writtenAt', 'desc')
    .orderBy('turnoutReadings.createdAt', 'desc');

export const timesOf = ({ writtenAt, createdAt }) => ({
  writtenAt: isoTime(writtenAt),
  createdAt: isoTime(createdAt),
});

export const viewOfReading = (reading) => ({ voters: reading.voters, ...timesOf(reading) });

export const reportTurnout = stationWrite('station.turnout', async (tx, place, input) => {
  await keepRecord(tx, 'turnoutReadings', place, input, { id: input.id, voters: input.voters });
  // A morning's figure that waited for a signal must not replace the afternoon's.
  const { voters } = await readingsOf(tx).where('workId', '=', place.work.id).limit(1).executeTakeFirst();
  await changeRow(tx, 'stationWork', place.work.id, { voters });
});
