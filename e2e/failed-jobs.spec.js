import { HOUR } from '@election-platform/contract/limits';
import { newId } from '../backend/src/db/rows.js';
import { scheduleJob } from '../backend/src/platform/jobs.js';
import { expect, shot, shown, test } from './support/test.js';

test.use({ serverOptions: { env: { LOG_LEVEL: 'silent' } } });

test('an administrator is warned of jobs that keep failing, and has them done once the cause is fixed', async ({
  server,
  open,
}) => {
  const { db, files } = server.ctx;
  const { remove } = files;
  files.remove = () => Promise.reject(new Error('The object store failed: ECONNREFUSED'));
  for (const key of [newId(), newId()])
    await db.write((tx) => scheduleJob(tx, 'removeFiles', { keys: [key] }));
  for (let hour = 0; hour < 13; hour++) {
    server.clock.advance(HOUR);
    await server.runJobs();
  }

  const page = await open(await server.admin(), '/admin');
  await expect(shown(page, '2 background jobs keep failing')).toBeVisible();
  await shot(page, 'failed-jobs-warning');
  await shown(page, 'See why').click();
  await expect(shown(page, 'Removing deleted files')).toBeVisible();
  await expect(shown(page, 'The object store failed: ECONNREFUSED')).toBeVisible();
  await shot(page, 'failed-jobs');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shot(page, 'failed-jobs-dark');

  files.remove = remove;
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'No job has failed')).toBeVisible();
  await server.runJobs();
  expect(await db.read.selectFrom('jobs').select('id').where('name', '=', 'removeFiles').execute()).toEqual(
    [],
  );
});
