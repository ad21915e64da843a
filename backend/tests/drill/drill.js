import assert from 'node:assert/strict';
import { emptyDeployment } from '../support/deployment.js';
import { eventually } from '../support/ports.js';
import { startCluster } from '../support/postgres-cluster.js';
import { serverProcess } from '../support/processes.js';
import { startPushService } from '../support/push-service.js';
import { startSeaweed } from '../support/seaweed.js';
import { smallTeam } from '../support/teams.js';
import { startCrowd } from './crowd.js';
import { faults } from './faults.js';
import { checkFigures, prepareCount } from './figures.js';

const PEOPLE = 8;
const WRITES_BETWEEN_FAULTS = 30;

async function gatherPeople(ctx, fixtures) {
  const { teamId, owner, lead, join } = await smallTeam(fixtures);
  const workers = [];
  while (workers.length < PEOPLE) workers.push(await join({ under: lead }));
  const area = await fixtures.area('Drill');
  const citizens = await fixtures.people(PEOPLE, { area });
  return { area, teamId, owner, lead, workers, citizens, ...(await prepareCount(ctx, fixtures)) };
}

async function checkStored({ db, files }, acknowledged, chain) {
  const { complaints, supports, reports, emergencies, media, counts, typedResults, resultFiles } =
    acknowledged;
  const all = (table) => db.read.selectFrom(table).selectAll().execute();
  const holds = (rows, expected, keyOf = (row) => row.id) =>
    assert.deepEqual(rows.map(keyOf).sort(), [...expected].sort());

  const [complaintRows, mediaRows, notices] = [
    await all('complaints'),
    await all('media'),
    await all('notifications'),
  ];
  holds(complaintRows, complaints);
  holds(await all('reports'), [...reports, ...emergencies]);
  holds(await all('supports'), supports, (row) => `${row.complaintId} ${row.userId}`);
  assert.equal(
    complaintRows.reduce((sum, row) => sum + row.supportCount, 0),
    supports.length,
  );
  holds(mediaRows, media);
  for (const { fileKey, bytes } of mediaRows) assert.equal((await files.get(fileKey)).length, bytes);

  holds(await all('counts'), counts);
  holds(
    (await all('imports')).filter(({ kind }) => kind === 'stationResults'),
    resultFiles,
  );
  const typings = (await all('auditEntries')).filter(({ action }) => action === 'station.counted');
  assert.equal(typings.length, typedResults.length);

  const isEmergency = new Set(emergencies);
  for (const { id } of chain) {
    holds(
      notices.filter((row) => row.userId === id && isEmergency.has(row.subjectId)),
      emergencies,
      (row) => row.subjectId,
    );
  }
}

/**
 * Puts an installation through faults under mixed load, and throws unless the database ends up with exactly the
 * acknowledged writes, every total is its stations' sum, and every emergency reached its whole chain.
 * PostgreSQL runs two servers and an object store.
 */
export async function runDrill({ engine, kills }) {
  const shared = engine === 'postgres';
  const [expo, cluster, store] = await Promise.all([
    startPushService(),
    shared && startCluster(),
    shared && startSeaweed(),
  ]);
  const deployment = await emptyDeployment(cluster, { ...expo.env, ...store.env });
  const servers = [];
  let crowd;
  try {
    while (servers.length < (shared ? 2 : 1)) servers.push(await serverProcess(deployment.env));
    const urls = servers.map(({ url }) => url);
    const people = await deployment.inside(gatherPeople, urls[0]);
    const chain = [people.lead, people.owner];
    const phones = await Promise.all(chain.map((person) => expo.phoneOf(person)));

    crowd = await startCrowd(urls, people);
    const plan = [
      ...Array(kills).fill('kill'),
      'failPushes',
      ...(shared ? ['crashPostgres', 'stopStore'] : ['fillDisk']),
    ];
    for (const [round, fault] of plan.entries()) {
      // On SQLite each restart gives the crowd a new day's allowance of complaints.
      if (shared)
        await deployment.inside(({ db }) =>
          db.write((tx) => tx.deleteFrom('rateCounts').where('key', 'like', 'complaint:%').execute()),
        );
      await faults[fault]({ servers, deployment, cluster, store, expo }, round);
      const before = crowd.total();
      await eventually(`writes after ${fault}`, () => crowd.total() >= before + WRITES_BETWEEN_FAULTS);
    }
    await crowd.stop();

    const { acknowledged, retries } = crowd;
    const wasPushed = (phone) => new Set(expo.sentTo(phone).map(({ data }) => data.subjectId));
    await eventually(
      'every emergency to be pushed',
      () => phones.map(wasPushed).every((ids) => acknowledged.emergencies.every((id) => ids.has(id))),
      150,
    );
    await deployment.inside((ctx) => checkStored(ctx, acknowledged, chain));
    await deployment.inside((ctx) => checkFigures(ctx, urls, people));
    const byKind = Object.entries(acknowledged).map(([kind, ids]) => [kind, ids.length]);
    return { engine, kills, writes: crowd.total(), ...Object.fromEntries(byKind), retries };
  } finally {
    await crowd?.stop().catch(() => {});
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([
      expo.close(),
      shared && cluster.close(),
      shared && store.close(),
      deployment.remove(),
    ]);
  }
}
