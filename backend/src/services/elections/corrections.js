import { isoTime } from '../../db/rows.js';

const RACE_FIGURES = ['registeredVoters', 'ballotsCast', 'spoiltBallots', 'seats'];
const CANDIDATE_FIGURES = ['votes', 'isWinner'];

function differences(name, fields, previous = {}, corrected = {}) {
  const read = (figures, field) =>
    field === 'isWinner' ? Boolean(figures[field]) : (figures[field] ?? null);
  return fields
    .map((field) => ({ name, field, before: read(previous, field), after: read(corrected, field) }))
    .filter(({ before, after }) => before !== after);
}

function changesOf(previous, corrected) {
  const byId = ({ results = [] }) => new Map(results.map((result) => [result.id, result]));
  const [before, after] = [byId(previous), byId(corrected)];
  return [
    ...[...new Map([...before, ...after])].flatMap(([id, { name }]) =>
      differences(name, CANDIDATE_FIGURES, before.get(id), after.get(id)),
    ),
    ...differences(null, RACE_FIGURES, previous, corrected),
  ];
}

/** A constituency's corrections, latest first, each with the figures that it changed. */
export async function correctionsOf(q, constituencyId) {
  const rows = await q
    .selectFrom('corrections')
    .selectAll()
    .where('constituencyId', '=', constituencyId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ id, reason, createdAt, previous, corrected }) => ({
    id,
    reason,
    createdAt: isoTime(createdAt),
    changes: changesOf(JSON.parse(previous), JSON.parse(corrected)),
  }));
}
