import { plainSpelling } from '@election-platform/contract/text';
import { VOTER_DETAILS, VOTER_FILE_FIELDS } from '@election-platform/contract/voters';
import { prepared } from '../../db/prepared.js';
import { newId, skipExisting } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { readTable } from '../../platform/tables/read-table.js';
import { languageOf, translator } from '../../platform/words.js';
import { openList } from './access.js';
import { rowChecker } from './file-rows.js';
import { SEVERAL_ENTRIES, storedEntries } from './matching.js';
import { searchColumnsOf } from './views.js';

const MOST_ROWS_LISTED = 1000;
const FROM_FILE = ['name', ...VOTER_DETAILS];

const addEntries = prepared((tx, rows) => skipExisting(tx.insertInto('voters').values(rows)));
// Tags and contact status stay as they are.
const changeEntries = prepared((tx, rows) => {
  const fromFile = (eb) =>
    Object.fromEntries(
      [...FROM_FILE, 'sortName', 'details'].map((name) => [name, eb.ref(`excluded.${name}`)]),
    );
  return tx
    .insertInto('voters')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fromFile));
});

/** A blank cell keeps what is `stored`. */
function rowOf(ownerId, { areaId, values }, stored) {
  const row = { id: stored?.id ?? newId(), ownerId, areaId, serialNo: values.serialNo };
  for (const field of FROM_FILE) row[field] = values[field] ?? stored?.[field] ?? '';
  return Object.assign(row, searchColumnsOf(row));
}

/** Sorts some good records by what they would do to the list. */
async function planFor(q, ownerId, records, { nameChanges, otherNameChanges }) {
  const plan = { added: [], updated: [], unchanged: [], replacedIds: [], inDoubt: [], unplaced: [] };
  const rows = records.map((record) => rowOf(ownerId, record));
  const entries = rows.length ? await storedEntries(q, ownerId, rows) : [];
  for (const [at, record] of records.entries()) {
    const stored = entries[at];
    if (stored === SEVERAL_ENTRIES) {
      plan.unplaced.push(record);
      continue;
    }
    const isRenamed =
      stored && stored.name !== rows[at].name && plainSpelling(stored.name) !== plainSpelling(rows[at].name);
    const answer = isRenamed && (nameChanges[record.row] ?? otherNameChanges);
    if (answer === 'another_person') plan.replacedIds.push(stored.id);
    if (isRenamed && !answer) plan.inDoubt.push({ record, storedName: stored.name });
    else if (!stored || answer === 'another_person') plan.added.push(rows[at]);
    else if (FROM_FILE.every((field) => !rows[at][field] || rows[at][field] === stored[field]))
      plan.unchanged.push(stored);
    else plan.updated.push(rowOf(ownerId, record, stored));
  }
  return plan;
}

async function carryOut(tx, plan) {
  const { added, updated, replacedIds } = plan;
  // Another person gets another entry, so that no mark of the last one passes to them.
  if (replacedIds.length) await tx.deleteFrom('voters').where('id', 'in', replacedIds).execute();
  if (updated.length) await changeEntries(tx, updated);
  if (added.length) await addEntries(tx, added);
  return plan;
}

async function ownerOfImport(q, user, { ownerId, nameChanges, otherNameChanges }) {
  const list = await openList(q, user, ownerId);
  if (list.access === 'part') refuse('outside_voter_scope');
  if (list.access !== 'owner' && (otherNameChanges || Object.keys(nameChanges).length))
    refuse('list_owner_only');
  return list.ownerId;
}

function addToReport(report, plan, records, t) {
  for (const kind of Object.keys(report.changes)) {
    report.changes[kind] += plan[kind].length;
    report.imported += plan[kind].length;
  }
  for (const { record, storedName } of plan.inDoubt) {
    record.storedName = storedName;
    record.problems.push(
      t('voters:problems.otherName', { serial: record.values.serialNo, name: storedName }),
    );
    report.namesInDoubt++;
  }
  for (const { problems } of plan.unplaced) problems.push(t('voters:problems.severalBlocks'));
  for (const { row, values, problems, storedName } of records) {
    if (problems.length && ++report.rejected <= MOST_ROWS_LISTED)
      report.rejectedRows.push({ row, name: values.name, problems, storedName });
  }
}

/** Each chunk is a write of its own, so others get their turn. An interrupted import is finished by sending it again. */
export async function importVoters({ db }, user, input, req) {
  const { file, encoding, columns, dryRun } = input;
  const ownerId = await ownerOfImport(db.read, user, input);
  const language = languageOf(req);
  const t = translator(language);
  const checkRow = await rowChecker(db.read, ownerId, t);
  const changes = { added: 0, updated: 0, unchanged: 0 };
  const report = { imported: 0, changes, rejected: 0, namesInDoubt: 0, rejectedRows: [] };
  const onOpen = (reading) => Object.assign(report, reading);
  const options = { fields: VOTER_FILE_FIELDS, encoding, columns, language, account: user.id, onOpen };

  async function store(tx, good) {
    await ownerOfImport(tx, user, { ...input, ownerId });
    return carryOut(tx, await planFor(tx, ownerId, good, input));
  }
  for await (const records of readTable(file.path, options)) {
    records.forEach(checkRow);
    const good = records.filter(({ problems }) => !problems.length);
    const plan = await (dryRun ? planFor(db.read, ownerId, good, input) : db.write((tx) => store(tx, good)));
    addToReport(report, plan, records, t);
  }
  return report.rejected ? refuse('voter_rows_rejected', { extra: report }) : report;
}
