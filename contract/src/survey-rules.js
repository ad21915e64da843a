import * as z from 'zod';
import { integer, optional, text } from './fields.js';

export const QUESTION_KINDS = ['single', 'multiple', 'scale', 'text'];
export const BREAKDOWNS = ['gender', 'age', 'constituency'];
export const SCALE = [1, 2, 3, 4, 5];
export const MOST_QUESTIONS = 30;
export const LONGEST_ANSWER = 500;
export const SMALLEST_GROUP = 5;
export const NOT_GIVEN = 'unknown';

export const hasOptions = ({ kind }) => kind === 'single' || kind === 'multiple';

/** Only the year of birth is known, so this is the age reached during the current year. */
export const ageOf = ({ birthYear }, now) =>
  birthYear == null ? null : new Date(now).getUTCFullYear() - birthYear;

/** Any value within a field matches, and every set field must. What someone has not told us matches nothing. */
export function matchesTarget({ constituencyIds, themes, ageMin, ageMax, gender }, user, now) {
  const shares = (wanted, held) => !wanted.length || held.some((value) => wanted.includes(value));
  const age = ageOf(user, now) ?? NaN;
  return (
    shares(constituencyIds, user.areaIds) &&
    shares(themes, user.themes) &&
    (ageMin === null || age >= ageMin) &&
    (ageMax === null || age <= ageMax) &&
    (gender === null || gender === user.gender)
  );
}

export function answerSchema({ kind, options }) {
  if (kind === 'single') return z.enum(options);
  if (kind === 'multiple') return z.array(z.enum(options)).min(1).max(options.length);
  return kind === 'scale' ? integer(SCALE[0], SCALE.at(-1)) : optional(text(1, LONGEST_ANSWER));
}

/** What a group of a breakdown is called, in the words of `t`. */
export function groupName(t, by, { key, name }) {
  if (key === NOT_GIVEN) return t('surveys:results.notGiven');
  if (by === 'constituency') return name ?? t('surveys:results.formerArea');
  return by === 'gender' ? t(`common:genders.${key}`) : key;
}

/** The fields of a survey's target that are set, as `{ label, value }` in the words of `t`. */
export function audienceOf(t, { constituencies, target: { themes, ageMin, ageMax, gender } }) {
  return Object.entries({
    constituencies: constituencies.map(({ name }) => name).join(', '),
    themes: themes.map((theme) => t(`common:themes.${theme}`, theme)).join(', '),
    ageMin,
    ageMax,
    gender: gender && t(`common:genders.${gender}`),
  })
    .filter(([, value]) => value)
    .map(([field, value]) => ({ label: t(`surveys:build.${field}`), value }));
}
