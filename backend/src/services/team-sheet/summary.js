import { groupBy } from '../../db/rows.js';
import { translator } from '../../platform/words.js';
import { unlistedNamesakes } from './matching.js';

const SAMPLE_ROWS = 5;
const MOST_NAMED = 20;

/** A name alone never says that two people are one, so a likely double is put to whoever imports. */
export async function namesakeWarnings(q, membership, { people, added }, language) {
  const seats = await unlistedNamesakes(
    q,
    membership,
    people,
    added.map(({ name }) => name),
  );
  const names = [...new Set(seats.map(({ name }) => name))].slice(0, MOST_NAMED).join(', ');
  return names ? [translator(language)('teams:import.namesakes', { names })] : [];
}

const viewOfChange = ({ row, seat, lead, areaName, hasNewLead, hasNewArea }) => ({
  row,
  name: seat.name,
  moves: hasNewLead,
  leadName: hasNewLead ? (lead?.name ?? null) : null,
  areaName: hasNewArea ? areaName : null,
});

export function summaryOf({ added, changed, seated, rejected }) {
  return {
    imported: added.length,
    alreadyInTeam: seated.length,
    changes: changed.map(viewOfChange).sort((a, b) => a.row - b.row),
    rejectedRows: rejected.map(({ row, name, problems }) => ({ row, name, problems })),
    levels: [...groupBy(added, 'level')]
      .map(([level, { length }]) => ({ level, count: length }))
      .sort((a, b) => a.level - b.level),
    sample: added
      .toSorted((a, b) => a.row - b.row)
      .slice(0, SAMPLE_ROWS)
      .map(({ row, name, phone, email, areaName, lead }) => ({
        row,
        name,
        areaName,
        contact: phone ?? email,
        leadName: lead?.name ?? null,
      })),
  };
}
