import { isoTime } from '../../db/rows.js';

const RACE_FIGURES = ['stage', 'registeredVoters', 'ballotsCast', 'spoiltBallots', 'otherVotes', 'seats'];
const CANDIDATE_FIGURES = ['votes', 'isWinner'];

function differences(name, fields, previous = {}, corrected = {}) {
  const read = (figures, field) =>
    field === 'isWinner' ? Boolean(figures[field]) : (figures[field] ?? null);
  return fields
    .map((field) => ({ name, field, before: read(previous, field), after: read(corrected, field) }))
    .filter(({ before, after }) => before !== after);
}

function stationChanges(candidates, was, is) {
  const votesOf = ({ votes }, id) => ({ votes: votes?.[id] });
  return candidates
    .flatMap(({ id, name }) => differences(name, ['votes'], votesOf(was, id), votesOf(is, id)))
    .concat(differences(null, ['spoiltBallots'], was, is))
    .map((change) => ({ ...change, station: was.name }));
}

function changesOf(previous, corrected) {
  const [before, after] = [previous, corrected].map(
    ({ results }) => new Map(results.map((line) => [line.id, line])),
  );
  const candidates = [...new Map([...before, ...after]).values()];
  const fieldsOf = (id) =>
    before.has(id) && after.has(id) ? [...CANDIDATE_FIGURES, 'party'] : CANDIDATE_FIGURES;
  return [
    ...candidates.flatMap(({ id, name }) => differences(name, fieldsOf(id), before.get(id), after.get(id))),
    ...differences(null, RACE_FIGURES, previous, corrected),
    ...(previous.stations ?? []).flatMap((was, index) =>
      stationChanges(candidates, was, corrected.stations[index]),
    ),
  ];
}

/** A race's corrections, latest first, each with the figures that it changed. */
export async function correctionsOf(q, constituencyId) {
  const rows = await q
    .selectFrom('corrections')
    .selectAll()
    .where('constituencyId', '=', constituencyId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ id, reason, createdAt, previous, corrected }) => ({
    id,
    reason,
    createdAt: isoTime(createdAt),
    changes: changesOf(JSON.parse(previous), JSON.parse(corrected)),
  }));
}
