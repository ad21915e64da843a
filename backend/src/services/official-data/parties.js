import { fold, plainSpelling } from '@election-platform/contract/text';
import { groupBy, newId } from '../../db/rows.js';

function commonest(texts) {
  const counts = new Map();
  for (const text of texts) if (text) counts.set(text, (counts.get(text) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

const labelOf = ({ party, partyShort }) => `${partyShort ?? ''}\n${party ?? ''}`;

// Lines group by short name. One without it joins the group that has its name, in full or short.
function groupLines(lines) {
  const shortOf = new Map(
    lines.filter((line) => line.partyShort).map((line) => [line.party, line.partyShort]),
  );
  const shorts = new Set([...shortOf.values()].map(plainSpelling));
  const keyed = lines.map((line) => {
    const short =
      line.partyShort ?? shortOf.get(line.party) ?? (shorts.has(plainSpelling(line.party)) && line.party);
    return { ...line, key: short ? `short ${plainSpelling(short)}` : `name ${plainSpelling(line.party)}` };
  });
  return [...groupBy(keyed, 'key').values()];
}

const namesOf = ({ name, importedName, mergedNames }) => [
  plainSpelling(name),
  importedName,
  ...JSON.parse(mergedNames),
];
const shortsOf = ({ shortName, importedShortName, mergedShortNames }) =>
  [shortName, importedShortName, ...JSON.parse(mergedShortNames)].filter(Boolean);

// Unrelated elections may give one short name to different parties, so outside the set the full name must agree.
function knownParty(parties, usedIds, lines, shortName) {
  const names = new Set(lines.map((line) => plainSpelling(line.party ?? line.partyShort)));
  const isUsed = (party) => usedIds.has(party.id);
  const named = parties.filter((party) => namesOf(party).some((name) => names.has(name)));
  if (!shortName) {
    const abbreviated = parties.filter((party) =>
      shortsOf(party).some((short) => names.has(plainSpelling(short))),
    );
    return (
      [...named, ...abbreviated].find(isUsed) ??
      named[0] ??
      (abbreviated.length === 1 ? abbreviated[0] : undefined)
    );
  }
  return (
    parties.find(
      (party) => isUsed(party) && shortsOf(party).map(plainSpelling).includes(plainSpelling(shortName)),
    ) ??
    named.find((party) => shortsOf(party).includes(shortName)) ??
    named.find((party) => !shortsOf(party).length)
  );
}

/** Gives `partyOf(line)` for lines with `party` and `partyShort`. A party with `unsaved` has yet to be stored. */
export function resolveParties(parties, usedIds, lines) {
  const byLabel = new Map();
  let pool = parties;
  for (const group of groupLines(lines.filter((line) => line.party || line.partyShort))) {
    const shortName = commonest(group.map((line) => line.partyShort));
    const spelt = group.filter(
      ({ party }) => party && plainSpelling(party) !== plainSpelling(shortName ?? ''),
    );
    const name = commonest(spelt.map((line) => line.party)) ?? shortName;
    let party = knownParty(pool, usedIds, group, shortName);
    party ??= { id: newId(), name, sortName: fold(name), importedName: plainSpelling(name), unsaved: true };
    if (shortName && !party.shortName && !party.importedShortName) {
      pool = pool.filter(({ id }) => id !== party.id);
      party = { ...party, shortName, importedShortName: shortName, unsaved: true };
    }
    for (const line of group) byLabel.set(labelOf(line), party);
  }
  return (line) => byLabel.get(labelOf(line));
}
