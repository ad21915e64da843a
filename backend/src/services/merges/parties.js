import { plainSpelling } from '@election-platform/contract/text';
import { changeRow, chunksOf, groupBy, insertRows, newId } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { noteSuccessor } from '../../platform/successors.js';
import { snapshotOf } from '../official-data/corrections.js';
import { dropParty } from '../profiles/removal.js';
import { countOf, inheritedDetails, linesOf, meetingsOf, merge, pairOf } from './merging.js';

const column = 'partyId';

const finalLinesOf = (q, party) => linesOf(q, column, party.id).where('stage', '=', 'final');

// An import tells a race's lines apart by name and party.
async function refuseTwins(q, pair) {
  const namesakes = meetingsOf(q, column, pair).whereRef('other.name', '=', 'results.name');
  if (await countOf(namesakes, 'results.id')) refuse('merge_same_ballot');
}

export async function previewPartyMerge({ db: { read: q } }, _admin, { partyId, intoId }) {
  const pair = await pairOf(q, 'parties', partyId, intoId);
  await refuseTwins(q, pair);
  const counts = {
    ballots: await countOf(linesOf(q, column, partyId), 'results.id'),
    profiles: await countOf(q.selectFrom('profiles').where(column, '=', partyId)),
    corrections: await countOf(finalLinesOf(q, pair.going), 'constituencies.id'),
    sharedRaces: await countOf(meetingsOf(q, column, pair), 'constituencies.id'),
  };
  return { going: pair.going.name, staying: pair.staying.name, counts };
}

async function recordCorrections(tx, { going, staying }, reason) {
  const named = await tx.selectFrom('parties').select(['id', 'name']).execute();
  const parties = new Map(named.map((party) => [party.id, party]));
  const moved = (line) => (line.partyId === going.id ? { ...line, partyId: staying.id } : line);
  for (const races of chunksOf(
    await finalLinesOf(tx, going).selectAll('constituencies').distinct().execute(),
  )) {
    const ids = races.map(({ id }) => id);
    const lines = await tx.selectFrom('results').selectAll().where('constituencyId', 'in', ids).execute();
    const ballots = groupBy(lines, 'constituencyId');
    const corrections = races.map((constituency) => {
      const results = ballots.get(constituency.id);
      return {
        id: newId(),
        constituencyId: constituency.id,
        previous: snapshotOf({ constituency, results }, parties),
        corrected: snapshotOf({ constituency, results: results.map(moved) }, parties),
        reason,
        createdAt: tx.now,
      };
    });
    await insertRows(tx, 'corrections', corrections);
  }
}

/** Without these, importing the same file again would bring the party back. */
function namesToKeep({ going, staying }) {
  const listed = (field, ...more) =>
    JSON.stringify(
      [...new Set([...JSON.parse(staying[field]), ...JSON.parse(going[field]), ...more])].filter(Boolean),
    );
  return {
    mergedNames: listed('mergedNames', plainSpelling(going.name), going.importedName),
    mergedShortNames: listed('mergedShortNames', going.shortName, going.importedShortName),
  };
}

async function join(tx, pair, reason) {
  const { going, staying } = pair;
  await refuseTwins(tx, pair);
  await recordCorrections(tx, pair, reason);
  for (const table of ['results', 'profiles'])
    await tx.updateTable(table).set({ partyId: staying.id }).where(column, '=', going.id).execute();
  const details = await inheritedDetails(tx, pair, {
    fields: ['shortName', 'colour', 'bio'],
    picture: 'symbolUrl',
  });
  await changeRow(tx, 'parties', staying.id, { ...details, ...namesToKeep(pair) });
  await noteSuccessor(tx, going.id, staying.id);
  await dropParty(tx, going.id);
}

export const mergeParty = (ctx, admin, { partyId, ...input }) =>
  merge(ctx, admin, { kind: 'party', table: 'parties', column, join }, { ...input, goingId: partyId });
