import { sql } from 'kysely';
import { fold, plainSpelling, termsOf } from '@election-platform/contract/text';
import { insertRows } from '../rows.js';
import { rowsAfter } from '../steps.js';

// None of these is unique, so rows whose keys become equal all stay.
const FOLDED = {
  sortName: [
    'areas',
    'constituencies',
    'newsSources',
    'parties',
    'profiles',
    'stationRows',
    'teamMembers',
    'voters',
  ],
  areaKey: ['tasks', 'teamMembers'],
};
// Each table's search scope, and the columns whose words are in it.
const SEARCHED = {
  areas: ['area', 'name', 'code'],
  complaints: ['complaint', 'title', 'body', 'place'],
  profiles: ['profile', 'name'],
  reports: ['reports:', 'text', 'areaName'],
  teamMembers: ['team:', 'name', 'areaName', 'phone', 'email'],
  users: ['user', 'name'],
};

async function* pagesOf(db, table, key, columns) {
  const query = db.selectFrom(table).select([...key, ...columns]);
  for (let rows = []; (rows = await rowsAfter(query, key, rows.at(-1))).length;) yield rows;
}

async function foldAgain(db, table, column) {
  for await (const rows of pagesOf(db, table, table === 'stationRows' ? ['id', 'addedIn'] : ['id'], [
    column,
  ])) {
    const changes = rows
      .map(({ id, [column]: key }) => [id, key, fold(key)])
      .filter(([, before, after]) => before !== after)
      .map((values) => sql`(${sql.join(values)})`);
    if (!changes.length) continue;
    await sql`update ${sql.table(table)} set ${sql.ref(column)} = column3 from (values ${sql.join(changes)}) as changes
      where id = column1 and ${sql.ref(column)} = column2`.execute(db);
  }
}

// A joiner used to split a word in two, so the terms are made from the text again.
async function indexAgain(db, table, [scopeStart, ...columns]) {
  for await (const rows of pagesOf(db, table, ['id'], columns)) {
    const texts = new Map(
      rows
        .map((row) => [row.id, columns.map((column) => row[column]).join(' ')])
        .filter(([, text]) => fold(text) !== plainSpelling(text)),
    );
    if (!texts.size) continue;
    const stored = await db
      .deleteFrom('searchTerms')
      .where('subjectId', 'in', [...texts.keys()])
      .where('scope', 'like', `${scopeStart}%`)
      .returningAll()
      .execute();
    const subjects = [...new Map(stored.map((row) => [row.subjectId, row])).values()];
    const terms = subjects.flatMap((row) =>
      termsOf(texts.get(row.subjectId)).map((term) => ({ ...row, term })),
    );
    await insertRows(db, 'searchTerms', terms);
  }
}

export async function up({ db }) {
  for (const [column, tables] of Object.entries(FOLDED))
    for (const table of tables) await foldAgain(db, table, column);
  for (const [table, searched] of Object.entries(SEARCHED)) await indexAgain(db, table, searched);
}
