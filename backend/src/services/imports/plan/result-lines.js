import { isIndependent, kindOfLine } from '@election-platform/contract/ballot-rules';
import { plainSpelling } from '@election-platform/contract/text';
import { groupBy, newId } from '../../../db/rows.js';
import { refuse } from '../../../platform/refusal.js';
import { isSamePerson, sumOf } from '../../official-data/figures.js';
import { namesStations } from './likely-columns.js';
import { withoutBlanks } from './lookup.js';

// In a smaller race without parties, someone often has exactly half of the votes.
const SMALL_RACE = 1000;

/** The names on a ballot that a line could mean. A line with a party and no name means that party's candidate. */
export function resultsMeant(results, line, namesParties) {
  const coded = line.candidateCode && results.find((result) => result.candidateCode === line.candidateCode);
  if (coded) return [coded];
  if (!line.name) return results.filter(({ partyId }) => partyId && partyId === line.partyId);
  // A file with no party column still finds a candidate whose name is alone on this ballot.
  const namesakes = results.filter((result) => plainSpelling(result.name) === plainSpelling(line.name));
  return namesakes.filter((result) =>
    isSamePerson(result, namesParties ? line : { ...line, partyId: result.partyId }),
  );
}

/** Why a row of totals disagrees with the rows that it adds up, if it does. It may count any one of `spoilt`. */
export const totalProblem = (t, total, sum, ...spoilt) =>
  total != null && ![0, ...spoilt].includes(total - sum) && t('imports:problems.total', { total, sum });

/** A race's last row, if it is new, has no party and adds up the rest, as a total in any language does. */
export function unnamedTotal(before, candidates, spoilt) {
  const [last, rest] = [candidates.at(-1), candidates.slice(0, -1).filter(({ votes }) => votes)];
  const hasParty = ({ name, party, partyShort }) => Boolean(partyShort || (party && party !== name));
  if (rest.length < 2 || last.kind === 'none' || last.isWinner || hasParty(last)) return null;
  const isChance = last.votes < SMALL_RACE && !rest.some(hasParty);
  const addsUp = [0, sumOf(spoilt)].includes(last.votes - sumOf(rest));
  return addsUp && !isChance && !resultsMeant(before.results, last).length ? last : null;
}

/** What a race's rows say beside its candidates' votes, which add up to `counted`: its `figures`, and `problems`. */
export function raceFigures(t, lines, counted) {
  const ofKind = (kind) => lines.filter((line) => line.kind === kind && line.votes != null);
  const sum = (kind) => (ofKind(kind).length ? sumOf(ofKind(kind)) : null);
  const stated = (field) => lines.find((line) => line[field] != null)?.[field];
  const [validVotes, spoiltBallots] = [stated('validVotes'), sum('spoilt')];
  const otherVotes =
    stated('otherVotes') ?? sum('others') ?? (validVotes >= counted ? validVotes - counted : null);
  const all = counted + otherVotes;
  // Some countries count blank ballots as valid, and spoilt ones not.
  const eachSpoilt = ofKind('spoilt').map(({ votes }) => votes);
  const problems = [
    totalProblem(t, validVotes, all),
    ...ofKind('total').map(({ votes }) => totalProblem(t, votes, all, spoiltBallots, ...eachSpoilt)),
  ];
  return {
    figures: withoutBlanks({ spoiltBallots, otherVotes, stationsCounted: stated('stationsCounted') }),
    problems: problems.filter(Boolean),
  };
}

const identityOf = ({ candidateCode, name, partyId }) =>
  candidateCode ?? `${plainSpelling(name ?? '')}\n${partyId}`;
const inVoteOrder = (rows) => rows.toSorted((a, b) => a.votes - b.votes);

/** Namesakes are told apart by their order, unless a file has the same figures in another order. */
function pairNamesakes(lines, stored) {
  const [sortedLines, sortedStored] = [lines, stored].map(inVoteOrder);
  const isReordered = sortedLines.every(({ votes }, index) => votes === sortedStored[index]?.votes);
  return lines.map((line, index) => [
    line,
    isReordered ? sortedStored[sortedLines.indexOf(line)] : stored[index],
  ]);
}

/** Lays a race's lines over its stored ballot. Gives `{ line, result }` for each line that is not rejected. */
export function overlay({ table, report, t }, ballots, before, lines) {
  const namesParties = table.present.some((field) => field.startsWith('party'));
  const blank = {
    constituencyId: before.constituency.id,
    candidateCode: null,
    partyId: null,
    votes: null,
    stationVotes: null,
    isWinner: 0,
  };
  const identified = lines.map((line) => ({ ...line, partyId: ballots.partyOf(line)?.id ?? null }));
  const people = [
    ...groupBy(
      identified.map((line) => ({ ...line, identity: identityOf(line) })),
      'identity',
    ).values(),
  ];
  const isRepeated = ({ length }) => length > 1;
  if (people.some(isRepeated) && namesStations(table.unreadColumns))
    refuse('looks_like_station_results', { field: 'kind' });
  const listsBallotAgain = people.length > 1 && people.every(isRepeated);

  function resultOf([line, stored]) {
    const { name, candidateCode, votes, partyId } = line;
    const fresh = { id: newId(), ...blank, name: ballots.parties.get(partyId)?.name };
    return {
      line,
      result: {
        ...(stored ?? fresh),
        ...withoutBlanks({ name, candidateCode, votes }),
        ...(namesParties && { partyId }),
      },
    };
  }

  return people.flatMap(([first, ...repeats]) => {
    const stored = resultsMeant(before.results, first, namesParties);
    const areNamesakes =
      !first.candidateCode &&
      !listsBallotAgain &&
      kindOfLine(first.name ?? '') === 'candidate' &&
      isIndependent(ballots.parties.get(first.partyId)?.name);
    const taken = areNamesakes ? [first, ...repeats] : [first];
    if (!areNamesakes)
      for (const { row } of repeats) report.reject(row, [t('imports:problems.repeated', { row: first.row })]);
    const fault =
      stored.length > taken.length
        ? 'namesakes'
        : !first.name && !first.partyId && !stored.length && 'nameless';
    if (fault) {
      report.reject(first.row, [t(`imports:problems.${fault}`, { name: first.name ?? first.party })]);
      return [];
    }
    if (taken.length > Math.max(1, stored.length)) report.warn(t('imports:warnings.namesakes'), first.name);
    return pairNamesakes(taken, stored).map(resultOf);
  });
}
