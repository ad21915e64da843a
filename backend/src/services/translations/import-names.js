import { LANGUAGES } from '@election-platform/contract/languages';
import { fold, plainSpelling } from '@election-platform/contract/text';
import { chunksOf, groupBy, insertRows } from '../../db/rows.js';
import { audit } from '../../platform/audit.js';
import { invalidate } from '../../platform/cache.js';
import { reindexWords, SPELLINGS } from '../../platform/search.js';
import { readTable } from '../../platform/tables/read-table.js';
import { errorText, languageOf, translator } from '../../platform/words.js';
import { electionRow } from '../elections/views.js';
import { spellingsOf, TRANSLATED } from '../reader-language/stored.js';
import { namesOf } from './election-names.js';

const NAMES_PER_STEP = 200;
const REJECTIONS_SHOWN = 100;
const REMOVAL = /^'?[-–—]$/;

const headersOf = (field) =>
  Object.keys(LANGUAGES).map((language) => translator(language)(`translations:names.column.${field}`));
const FIELDS = {
  name: { required: true, max: 500, headers: headersOf('name') },
  spelling: { required: true, mayBeBlank: true, max: 500, headers: headersOf('spelling') },
};

/** Gives a function from a name as typed to the stored names that it stands for. */
async function nameFinder(q, electionId) {
  const alike = new Map();
  for await (const names of namesOf(q, electionId)) {
    for (const name of names) {
      const key = plainSpelling(name);
      alike.set(key, [...(alike.get(key) ?? []), name]);
    }
  }
  return (typed) => {
    const names = alike.get(plainSpelling(typed)) ?? [];
    return names.includes(typed) ? [typed] : names;
  };
}

/** Gives a function from a row to its `problems`, or to the `spellings` that no earlier row gave. Null removes one. */
function rowReader(findNames, script, language) {
  const letters = new RegExp(`\\p{sc=${script[0].toUpperCase()}${script.slice(1)}}`, 'u');
  const earlier = new Map();
  const problem = (code, values) => ({ problems: [errorText(code, values, language)] });
  return ({ row, values, problems }) => {
    if (problems.length) return { problems };
    if (!values.spelling) return {};
    const spelling = REMOVAL.test(values.spelling) ? null : values.spelling;
    const names = findNames(values.name);
    if (!names.length) return problem('unknown_name');
    if (spelling && !letters.test(spelling)) return problem('wrong_script');
    const rival = names
      .map((name) => earlier.get(name))
      .find((other) => other && other.spelling !== spelling);
    if (rival) return problem('spelt_twice', { row: rival.row });
    const fresh = names.filter((name) => !earlier.has(name));
    for (const name of fresh) earlier.set(name, { row, spelling });
    return { spellings: fresh.map((original) => ({ original, spelling })) };
  };
}

async function storeSpellings(tx, script, changes) {
  const originals = changes.map(({ original }) => original);
  await tx.deleteFrom('spellings').where('original', 'in', originals).where('script', '=', script).execute();
  const rows = changes
    .filter(({ spelling }) => spelling)
    .map((row) => ({
      ...row,
      script,
      foldedOriginal: fold(row.original),
      foldedSpelling: fold(row.spelling),
    }));
  await insertRows(tx, 'spellings', rows);

  const keys = [...new Set(originals.map(fold))];
  const inEveryScript = tx.selectFrom('spellings').selectAll().where('foldedOriginal', 'in', keys);
  const byKey = groupBy(await inEveryScript.execute(), 'foldedOriginal');
  const entries = keys.map((key) => [key, (byKey.get(key) ?? []).map(({ spelling }) => spelling).join(' ')]);
  await reindexWords(tx, SPELLINGS, entries);
}

/** Each step is a write of its own, so others get their turn. An interrupted import is finished by sending it again. */
export async function importNames({ db }, admin, { electionId, script, dryRun, file, ...sheet }, req) {
  await electionRow(db.read, electionId);
  const language = languageOf(req);
  const readRow = rowReader(await nameFinder(db.read, electionId), script, language);
  const report = { unchanged: 0, rejectedCount: 0, rejectedRows: [] };
  const onOpen = (reading) => Object.assign(report, reading);
  const changes = [];
  for await (const records of readTable(file.path, {
    ...sheet,
    fields: FIELDS,
    language,
    account: admin.id,
    onOpen,
  })) {
    const wanted = records.flatMap((record) => {
      const { problems, spellings = [] } = readRow(record);
      if (problems && ++report.rejectedCount <= REJECTIONS_SHOWN)
        report.rejectedRows.push({ row: record.row, name: record.values.name ?? null, problems });
      return spellings;
    });
    const stored = await spellingsOf(
      db.read,
      script,
      wanted.map(({ original }) => original),
    );
    const changed = wanted.filter(({ original, spelling }) => (stored.get(original) ?? null) !== spelling);
    report.unchanged += wanted.length - changed.length;
    changes.push(...changed);
  }
  if (!dryRun && changes.length) {
    for (const step of chunksOf(changes, NAMES_PER_STEP))
      await db.write((tx) => storeSpellings(tx, script, step));
    await db.write(async (tx) => {
      await audit(tx, admin, 'translation.names', electionId);
      invalidate(tx, TRANSLATED);
    });
  }
  return { ...report, imported: changes.length };
}
