import { ALSO_NAMES, LINE_WORDS } from './line-words.js';
import { fold } from './text.js';

// Matched against the whole folded name. A file with two name columns repeats the word: "Informal Informal".
const named = (words) => new RegExp(`^(${fold(words)})( \\1)?$`);
const LINE_KINDS = Object.entries(LINE_WORDS).map(([kind, words]) => [kind, named(words.join('|'))]);
const ALSO_SURNAMES = new RegExp(`^(${fold(ALSO_NAMES)})$`);

/**
 * What a row of results stands for: a `candidate`, `none` (of the above), `spoilt` ballots, the votes of `others` who
 * are not listed, a `total`, or a `remark` such as the turnout.
 */
export function kindOfLine(name, party) {
  const words = fold(name.replace(/[-–:.,،۔।/()[\]*]/g, ' '));
  if (ALSO_SURNAMES.test(words) && party && fold(party) !== words) return 'candidate';
  return LINE_KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'candidate';
}

export const isOnBallot = (kind) => kind === 'candidate' || kind === 'none';

const INDEPENDENT = named(
  'ind|indep|independents?|independiente|independante?|non ?-?party|nonpartisan|no party|no description|sans etiquette|ازاد( امیدوار)?|مستقلة?|निर्दलीय',
);

/** Independents are people, not one party. */
export const isIndependent = (party) => !party || INDEPENDENT.test(fold(party).replace(/\.$/, ''));

/** Whether someone who lost has more votes than someone who won, as preference systems allow. */
export function hasTrailingWinner(results) {
  const counted = results.filter(({ name, votes }) => votes != null && kindOfLine(name) !== 'none');
  const lowest = Math.min(...counted.filter(({ isWinner }) => isWinner).map(({ votes }) => votes));
  return counted.some(({ isWinner, votes }) => !isWinner && votes > lowest);
}

const BEFORE_OFFICE = ' · ';

/** A race's name holds its office, so that every list and page tells an area's races apart. */
export const raceName = (place, office) => (office ? place + BEFORE_OFFICE + office : place);
export const placeNameOf = ({ name, office }) =>
  office ? name.slice(0, -(BEFORE_OFFICE + office).length) : name;

/** Linked-data files give a code as a URL, whose last part is the code that people know. */
export const shownCode = (code) => (/^https?:\/\//i.test(code) ? code.split(/[/#]/).findLast(Boolean) : code);

/** One change of a correction as a sentence, with its old value. */
export function correctionLine(t, { name, station, field, before, after }) {
  function shown(value) {
    if (typeof value === 'number') return t('elections:corrections.number', { value });
    return field === 'party' && value ? value : t(`elections:corrections.value.${value}`);
  }
  return t(station ? 'elections:corrections.changeAt' : 'elections:corrections.change', {
    what: t(`elections:corrections.field.${field}`, { name }),
    station,
    before: shown(before),
    after: shown(after),
  });
}
