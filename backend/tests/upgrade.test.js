import assert from 'node:assert/strict';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '@election-platform/contract/limits';
import { readConfig } from '../src/config.js';
import { openContext } from '../src/context.js';
import { tableNames } from '../src/db/bulk.js';
import { removeOldUpgradeCopies } from '../src/db/upgrade-copy.js';
import { startServer } from '../src/server.js';
import { restore } from '../src/services/backups/restore.js';
import { getComplaint } from '../src/services/complaints/detail.js';
import { getSurveyResults } from '../src/services/surveys/results.js';
import { clientFor } from './support/client.js';
import { emptyDatabase } from './support/database.js';
import { scratchFolder } from './support/processes.js';
import {
  lostRows,
  RELEASED_BACKUP,
  releasedContents,
  releasedPhone,
  unpackReleasedFolder,
} from './support/released.js';

const phone = releasedPhone();
const AS_IT_IS = { migrations: [] };
const COPY = 'before-upgrade-020.sqlite';

async function settings(t, more) {
  const folder = await scratchFolder();
  t.after(folder.remove);
  return readConfig({ DATA_DIR: folder.path, PORT: '0', PUSH: 'off', LOG_LEVEL: 'error', ...more });
}

async function releasedFolder(t) {
  const config = await settings(t);
  await unpackReleasedFolder(config);
  return config;
}

async function restoredBackup(t) {
  const database = await emptyDatabase();
  t.after(database.drop);
  const config = await settings(t, { DATABASE_URL: database.url });
  await opened(config, (ctx) => restore(ctx, RELEASED_BACKUP), AS_IT_IS);
  return config;
}

async function opened(config, work, parts) {
  const ctx = await openContext(config, parts);
  try {
    return await work(ctx);
  } finally {
    await ctx.db.close();
  }
}

/** Serves the released data on the day that it was written. */
async function served(t, work) {
  const elapsed = Date.now() - Date.parse(phone.writtenAt);
  const ctx = await openContext(await restoredBackup(t), { clock: { now: () => Date.now() - elapsed } });
  const { url, jobs, close } = await startServer(ctx);
  const visitor = clientFor(url);
  const signIn = async (name) =>
    clientFor(url, (await visitor.login({ email: `${name}@demo.example`, password: 'demo-password' })).token);
  await work({ ctx, url, jobs, visitor, signIn }).finally(close);
}

for (const [source, prepare] of Object.entries({ 'data folder': releasedFolder, backup: restoredBackup })) {
  test(`a released ${source} opens with every row and file, less what released/changes.js declares`, async (t) => {
    await opened(await prepare(t), async ({ db, files }) => {
      assert.deepEqual(await lostRows(db.read), {});
      for (const [key, bytes] of Object.entries(releasedContents().files))
        assert.deepEqual(await files.get(key), bytes);
    });
  });
}

test('the very first read after an upgrade has the new columns', async (t) => {
  const firstJob = ({ db }) => db.read.selectFrom('jobs').selectAll().executeTakeFirst();
  assert.equal((await opened(await releasedFolder(t), firstJob)).setAsideAt, null);
});

test('an upgrade keeps a whole copy of the old database for two weeks', async (t) => {
  const [config, rolledBack] = [await releasedFolder(t), await settings(t)];
  await opened(config, () => {});
  await copyFile(path.join(config.dataDir, COPY), path.join(rolledBack.dataDir, 'platform.sqlite'));
  const compare = async ({ db }) => [await lostRows(db.read, []), await tableNames(db.read)];
  assert.deepEqual(await opened(rolledBack, compare, AS_IT_IS), [{}, Object.keys(releasedContents().tables)]);

  for (const days of [13, 15]) {
    await removeOldUpgradeCopies({ config, clock: { now: () => Date.now() + days * DAY } });
    assert.equal((await readdir(config.dataDir)).includes(COPY), days < 14);
  }
});

test('a database that cannot be copied, or comes from a newer release, is refused and left as it was', async (t) => {
  const config = await releasedFolder(t);
  await mkdir(path.join(config.dataDir, COPY));
  await assert.rejects(openContext(config), /could not be copied/);

  async function markAsNewer({ db }) {
    await db.write((tx) =>
      sql`insert into kysely_migration values ('999-ballots', '2099-01-01')`.execute(tx),
    );
    await assert.rejects(openContext(config), /newer release: it has 999-ballots/);
    assert.deepEqual(await lostRows(db.read, []), {});
  }
  await opened(config, markAsNewer, AS_IT_IS);
});

test('after an upgrade, waiting jobs run, and a phone that was not updated sends its whole queue', (t) =>
  served(t, async ({ ctx, url, jobs, signIn }) => {
    await jobs.runDue();
    const unfinished = ctx.db.read
      .selectFrom('jobs')
      .select(['name', 'lastError'])
      .where((eb) => eb('lastError', 'is not', null).or('runAt', '<', Date.parse(phone.writtenAt)));
    assert.deepEqual(await unfinished.execute(), []);

    const [worker, candidate] = [clientFor(url, phone.keychain['session-token']), await signIn('candidate')];
    const queue = Object.values(phone.storage).filter(({ call }) => call);
    assert.equal(queue.length, 10);
    for (const { userId, call, input } of queue)
      await (userId === phone.storage['session-user'].id ? worker : candidate)[call](input);
  }));

test('what a release stored is found by the letters that people type, and names that fold alike stay apart', (t) =>
  served(t, async ({ visitor, signIn }) => {
    const { tables } = releasedContents();
    const names = ({ items }) => items.map(({ name }) => name).sort();
    for (const q of ['محله', 'مدرسه', 'مستشفي', 'kofa', 'کتابخانه', 'کتاب خانه'])
      assert.equal((await visitor.listComplaints({ q })).items.length, 1, q);
    assert.deepEqual(names(await visitor.listAreas({ q: 'kofa' })), ['Kofa', 'Ƙofa']);
    const candidate = await signIn('candidate');
    const teamId = tables.teams[0].id;
    assert.deepEqual(names(await candidate.listMembers({ teamId, q: 'danjuma' })), ['Ɗanjuma Ƙarami']);
    assert.deepEqual(names(await candidate.listVoters({ q: 'عائشة' })), ['عائشہ بی بی']);

    const admin = await signIn('administrator');
    const { electionId, id: constituencyId } = tables.constituencies.find(({ name }) => name === 'Ƙofa');
    const load = (kind, file, options) =>
      admin.importFile({ electionId, kind, file, options: { matchBy: 'name', ...options } });
    const { results } = await visitor.getResults({ constituencyId });
    await load('constituencies', 'name,registeredVoters\nƘofa,100\nKofa,200', { reason: 'The roll' });
    await load(
      'results',
      'constituency,name,party,votes\nƘofa,Ɗan Bala,Ƙungiya,30\nƘofa,Dan Bala,Kungiya,20\nKofa,Bello Audu,,9\nKofa,Ɓello Audu,,12',
      { winners: 'most-votes' },
    );
    const race = await visitor.getResults({ constituencyId });
    assert.deepEqual([race.results, race.turnout], [results, 0.5]);
  }));

test('released results are final, and a race that was cancelled loses its winner', async (t) => {
  const config = await restoredBackup(t);
  const { results } = releasedContents().tables;
  const [cancelled, held] = new Set(results.filter((row) => row.isWinner).map((row) => row.constituencyId));
  const coming = results.find(({ votes, isWinner }) => votes === null && !isWinner).constituencyId;
  const cancel = (tx) =>
    tx.updateTable('constituencies').set({ schedule: 'cancelled' }).where('id', '=', cancelled).execute();
  await opened(config, ({ db }) => db.write(cancel), AS_IT_IS);

  const { url, close } = await startServer(await openContext(config));
  const reads = [cancelled, held, coming].map((constituencyId) =>
    clientFor(url).getResults({ constituencyId }),
  );
  const races = await Promise.all(reads).finally(close);
  assert.deepEqual(
    races.map(({ stage, outcome }) => `${stage} ${outcome}`),
    ['final counted', 'final declared', 'null awaited'],
  );
});

test('released petitions keep their credit, and learn how many of their supporters were new', async (t) => {
  const config = await restoredBackup(t);
  const { complaints, supports, users } = releasedContents().tables;
  const { id: complaintId, closedBy } = complaints.find((row) => row.status === 'resolved' && row.closedBy);
  const [latecomer, ...others] = supports.filter((row) => row.complaintId === complaintId);
  const wasNew = (row) => row.createdAt - users.find(({ id }) => id === row.userId).createdAt < DAY;
  const prepare = (tx) =>
    tx
      .updateTable('users')
      .set({ createdAt: latecomer.createdAt - 1 })
      .where('id', '=', latecomer.userId)
      .execute();
  await opened(config, ({ db }) => db.write(prepare), AS_IT_IS);

  await opened(config, async (ctx) => {
    const { newAccountCount, recipients } = await getComplaint(ctx, null, { complaintId });
    assert.equal(newAccountCount, 1 + others.filter(wasNew).length);
    assert.equal(recipients.find(({ stance }) => stance === 'credited').profileId, closedBy);
  });
});

test('a released survey shows what its owner last saw, and released gigs get their free slots back', async (t) => {
  const config = await restoredBackup(t);
  const { surveys, surveyFigures, gigs } = releasedContents().tables;
  const { surveyId, groups: seen } = surveyFigures.find(({ dimension }) => dimension === 'gender');
  const [closed, deserted] = [1, 0].map(
    (taken) => gigs.find(({ acceptedCount }) => acceptedCount === taken).id,
  );
  async function prepare(tx) {
    await tx.updateTable('gigs').set({ status: 'closed' }).where('id', '=', closed).execute();
    await tx.updateTable('gigs').set({ status: 'filled' }).where('id', '=', deserted).execute();
  }
  await opened(config, ({ db }) => db.write(prepare), AS_IT_IS);

  await opened(config, async (ctx) => {
    const owner = { id: surveys.find(({ id }) => id === surveyId).ownerId };
    const { groups } = await getSurveyResults(ctx, owner, { surveyId, by: 'gender' });
    assert.deepEqual(
      groups.map(({ key, counted }) => [key, counted]),
      JSON.parse(seen)
        .groups.map(([key, { counted }]) => [key, counted])
        .sort(),
    );
    const statuses = async (table, where) =>
      (
        await ctx.db.read
          .selectFrom(table)
          .select('status')
          .where((eb) => eb.and(where))
          .execute()
      ).map(({ status }) => status);
    assert.deepEqual(await statuses('gigs', { id: deserted }), ['open']);
    assert.deepEqual(
      new Set(await statuses('gigApplications', { gigId: closed })),
      new Set(['accepted', 'declined']),
    );
  });
});
