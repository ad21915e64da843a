import { prepared } from '../../db/prepared.js';
import { isoTime } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { versionOf } from '../../platform/versions.js';
import { candidatesIn } from './candidates.js';
import { constituencyRow, stationRow, viewOfConstituency } from './views.js';

/** A race's official figures by station's id, each `{ votes: { <a result's id>: n }, spoiltBallots, updatedAt }`. */
export async function stationFigures(q, constituencyId, stationIds) {
  const rows = await q
    .selectFrom('stationResults')
    .selectAll()
    .where('constituencyId', '=', constituencyId)
    .$if(Boolean(stationIds), (query) => query.where('stationId', 'in', stationIds))
    .execute();
  return new Map(rows.map((row) => [row.stationId, { ...row, votes: JSON.parse(row.votes) }]));
}

const racesAt = prepared((q, place) =>
  q
    .selectFrom('constituencies')
    .selectAll()
    .where((eb) => eb.and(place))
    .orderBy('id'),
);

/** Every race that an election holds in this constituency's area, the first one first. */
export const racesBeside = (q, { electionId, areaId }) => racesAt(q, { areaId, electionId });

export const versionOfFigures = (figures) => versionOf([figures?.votes, figures?.spoiltBallots]);

async function figuresAt(ctx, stationId, race) {
  const figures = (await stationFigures(ctx.db.read, race.id, [stationId])).get(stationId);
  const results = (await candidatesIn(ctx, figures ? [race] : []))
    .map(({ id, name, party, partyShort, colour }) => {
      return { id, name, party, partyShort, colour, votes: figures.votes[id] ?? null };
    })
    .sort((a, b) => (b.votes ?? -1) - (a.votes ?? -1));
  const view = {
    constituency: viewOfConstituency(race),
    updatedAt: isoTime(figures?.updatedAt),
    spoiltBallots: figures?.spoiltBallots ?? null,
    totalVotes: results.reduce((sum, { votes }) => sum + votes, 0),
    results,
  };
  return { view, version: versionOfFigures(figures) };
}

export async function getStationResults(ctx, _visitor, { stationId, constituencyId }) {
  const q = ctx.db.read;
  const first = await constituencyRow(q, (await stationRow(q, stationId)).constituencyId);
  const races = await Promise.all(
    (await racesBeside(q, first)).map((race) => figuresAt(ctx, stationId, race)),
  );
  const chosen = found(races.find(({ view }) => view.constituency.id === (constituencyId ?? first.id)));
  const otherRaces = races.filter((race) => race !== chosen).map(({ view }) => view);
  return { ...chosen.view, version: chosen.version, otherRaces };
}
