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

/** Namesakes of one party are told apart by their order. */
function byCandidate({ results = [] }) {
  const candidates = new Map();
  for (const result of results) {
    let key = JSON.stringify([result.name, result.party]);
    while (candidates.has(key)) key += '+';
    candidates.set(key, result);
  }
  return candidates;
}

function changesOf(previous, corrected) {
  const [before, after] = [byCandidate(previous), byCandidate(corrected)];
  return [
    ...[...new Map([...before, ...after])].flatMap(([key, { name }]) =>
      differences(name, CANDIDATE_FIGURES, before.get(key), after.get(key)),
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
