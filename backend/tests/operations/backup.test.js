import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { readConfig } from '../../src/config.js';
import { tableNames } from '../../src/db/bulk.js';
import { prepareDemo } from '../../src/demo/prepare.js';
import { smallKeyOf } from '../../src/services/media/files.js';
import { clientFor } from '../support/client.js';
import { emptyDeployment } from '../support/deployment.js';
import { startCluster } from '../support/postgres-cluster.js';
import { runCommand, scratchFolder, serverProcess } from '../support/processes.js';
import { startSeaweed } from '../support/seaweed.js';

const [cluster, store, folder] = await Promise.all([startCluster(), startSeaweed(), scratchFolder()]);
const made = [];
after(() =>
  Promise.all([cluster.close(), store.close(), folder.remove(), ...made.map((each) => each.remove())]),
);

async function empty(...where) {
  made.push(await emptyDeployment(...where));
  return made.at(-1);
}

async function backUp(deployment, name) {
  const file = path.join(folder.path, name);
  await runCommand(['backup', file], deployment.env);
  return file;
}

async function restored(file, ...where) {
  const deployment = await empty(...where);
  await runCommand(['restore', file], deployment.env);
  return deployment;
}

function contentsOf(deployment) {
  return deployment.inside(async ({ db, files }) => {
    const contents = {};
    for (const table of await tableNames(db.read)) {
      contents[table] = (await db.read.selectFrom(table).selectAll().execute())
        .map((row) => JSON.stringify(row))
        .sort();
    }
    for (const { fileKey } of contents.media.map((row) => JSON.parse(row))) {
      contents[fileKey] = [await files.get(fileKey), await files.get(smallKeyOf(fileKey))];
    }
    return contents;
  });
}

const demo = await empty();
const signIns = await prepareDemo(readConfig({ ...demo.env, PUSH: 'off' }));
const demoBackup = await backUp(demo, 'demo');

test('every table and file survives a move from SQLite and disk to PostgreSQL and S3, and back', async () => {
  const original = await contentsOf(demo);
  assert.ok(original.media.length > 0 && original.supports.length > 100);
  const moved = await restored(demoBackup, cluster, store.env);
  assert.deepEqual(await contentsOf(moved), original);
  assert.deepEqual(await contentsOf(await restored(await backUp(moved, 'moved'))), original);
});

for (const [engine, host] of Object.entries({ SQLite: null, PostgreSQL: cluster })) {
  test(`a restore under a running, empty server on ${engine} is refused until it has gone`, async (t) => {
    const { env } = await empty(host);
    const server = await serverProcess(env);
    t.after(() => server.stop());
    await assert.rejects(runCommand(['restore', demoBackup], env), /A server is running/);
    await server.stop('SIGKILL');
    assert.match((await runCommand(['restore', demoBackup], env)).stdout, /Restored/);
  });

  test(`a backup taken from ${engine} while people write holds one consistent moment`, async (t) => {
    const live = await restored(demoBackup, host);
    const server = await serverProcess(live.env);
    t.after(() => server.stop());
    const visitor = clientFor(server.url);
    const [{ id: complaintId }] = (await visitor.listComplaints({ status: 'petition' })).items;

    let file;
    const backingUp = backUp(live, engine).then((name) => (file = name));
    for (let count = 0; !file && count < 1000; count++) {
      const { token } = await visitor.register({
        name: 'New',
        email: `new${count}@example.org`,
        password: 'long enough',
        acceptTerms: true,
      });
      await clientFor(server.url, token).supportComplaint({ complaintId });
    }
    const copy = await restored(await backingUp);
    const { supports, complaints } = await contentsOf(copy);
    assert.equal(
      supports.length,
      complaints.reduce((sum, row) => sum + JSON.parse(row).supportCount, 0),
    );

    const reopened = await serverProcess(copy.env);
    t.after(() => reopened.stop());
    assert.deepEqual((await clientFor(reopened.url).login(signIns[0])).user.roles, ['citizen', 'admin']);
  });
}

test('a restore never overwrites data, and a cut-off backup restores nothing', async () => {
  await assert.rejects(runCommand(['restore', demoBackup], demo.env), /already holds data/);
  await assert.rejects(runCommand(['backup', demoBackup], demo.env), /already exists/);
  const cut = path.join(folder.path, 'cut');
  await writeFile(cut, (await readFile(demoBackup)).subarray(0, -20));
  const target = await empty();
  await assert.rejects(runCommand(['restore', cut], target.env), /not a whole backup/);
  assert.deepEqual((await contentsOf(target)).users, []);
  const media = await readdir(path.join(target.env.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  });
  assert.deepEqual(
    media.filter((entry) => entry.isFile()),
    [],
  );

  const before = await contentsOf(demo);
  const sharingFiles = await empty(cluster, { DATA_DIR: demo.env.DATA_DIR });
  await assert.rejects(runCommand(['restore', cut], sharingFiles.env), /not a whole backup/);
  assert.deepEqual(await contentsOf(demo), before);
});

test('a database or backup from a newer release is refused by name', async () => {
  const newer = await empty();
  await newer.inside(({ db }) =>
    db.write((tx) => sql`insert into kysely_migration values ('999-ballots', '2099-01-01')`.execute(tx)),
  );
  await assert.rejects(
    runCommand(['serve'], { ...newer.env, PORT: '0' }),
    /newer release: it has 999-ballots/,
  );

  const file = path.join(folder.path, 'newer');
  await writeFile(
    file,
    gzipSync(JSON.stringify({ format: 'election-platform backup', version: 1, migrations: ['999-ballots'] })),
  );
  await assert.rejects(
    runCommand(['restore', file], (await empty()).env),
    /newer release: it has 999-ballots/,
  );
});
