import { calls } from '@election-platform/contract/calls';
import { LANGUAGES } from '@election-platform/contract/languages';
import { TEXT_FIELDS, wordingOf } from '@election-platform/contract/translation-rules';
import { openUp, planOf } from './reply-plan.js';
import { spellingsOf, stateOf, stockOf, translationsOf } from './stored.js';

const PLANS = new Map(Object.values(calls).map((call) => [call.name, planOf(call)]));

export const variesByLanguage = (call) => Boolean(PLANS.get(call.name));

const isShown = (state) => state === 'current' || state === 'model';

function replace(record, field, value) {
  record.original = { ...record.original, [field]: record[field] };
  record[field] = value;
}

function translateQuote(record, { kind, shownAs }, row) {
  const [field] = Object.keys(TEXT_FIELDS[kind]);
  if (isShown(stateOf(row, { [field]: record[shownAs] })))
    replace(record, shownAs, JSON.parse(row.wording)[field]);
}

function translateText(record, { kind }, row) {
  record.translation = stateOf(row, wordingOf(kind, record));
  if (!isShown(record.translation)) return;
  for (const [field, value] of Object.entries(JSON.parse(row.wording))) replace(record, field, value);
}

async function translateTexts({ db, config }, stock, language, { copy, places }) {
  function writtenIn({ record, text: { kind } }) {
    // A feed entry does not say which language its alert has, so it is always looked up.
    if (kind === 'alert') return record.language === null ? config.languages[0] : record.language;
    const electionId = kind === 'election' ? (record.electionId ?? record.id) : copy.election.id;
    return stock.electionLanguages.get(electionId) ?? config.languages[0];
  }
  const subjectOf = ({ record, text }) => text?.subjectOf(record, copy);
  const foreign = places.filter((place) => subjectOf(place) && writtenIn(place) !== language);
  const ids = stock.languages.includes(language) ? foreign.map(subjectOf) : [];
  const rows = await translationsOf(db.read, language, ids);
  for (const place of foreign) {
    const translate = place.text.shownAs ? translateQuote : translateText;
    translate(place.record, place.text, rows.get(subjectOf(place)));
  }
}

async function respellNames({ db }, script, { places }) {
  const named = places.flatMap(({ record, names }) =>
    names.filter((field) => typeof record[field] === 'string').map((field) => [record, field]),
  );
  const originals = named.map(([record, field]) => record[field]);
  const spellings = await spellingsOf(db.read, script, originals);
  for (const [record, field] of named)
    if (spellings.has(record[field])) replace(record, field, spellings.get(record[field]));
}

/** A call's reply with its official texts in this language and its names in that script. Without one, as it is stored. */
export async function inLanguage(ctx, callName, reply, language) {
  const plan = PLANS.get(callName);
  if (!plan || !language) return reply;
  const stock = await stockOf(ctx);
  const { script } = LANGUAGES[language];
  const opened = openUp(reply, plan);
  await translateTexts(ctx, stock, language, opened);
  if (stock.scripts.includes(script)) await respellNames(ctx, script, opened);
  return opened.copy;
}
