import { readFile } from 'node:fs/promises';
import { DAY } from '@election-platform/contract/limits';
import { smallTeam } from '../backend/tests/support/teams.js';
import { expect, OFFLINE_READY, shot, shown, test } from './support/test.js';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const dayIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

// A second press within half a second counts as a double tap, and is ignored.
async function move(page, name) {
  await page.waitForTimeout(600);
  await press(page, name);
}

test('a lead assigns a task; the worker sees it at once, is blocked, finishes, and the lead sends it back', async ({
  server,
  open,
}) => {
  const { teamId, lead, worker } = await smallTeam(server);
  const field = await open(worker, '/tasks');
  await expect(shown(field, 'No tasks for you right now')).toBeVisible();
  const desk = await open(lead, `/teams/${teamId}/tasks`, { timezoneId: 'Asia/Karachi' });
  await press(desk, 'Assign a task', 'link');
  await desk.getByLabel('Title').fill('Canvass Mill Lane');
  await press(desk, 'Assign the task');
  await expect(shown(desk, 'Choose who gets this task.')).toBeVisible();
  await press(desk, 'People: Choose a member');
  await press(desk, /^Wale Worker/, 'checkbox');
  await press(desk, 'Done');
  await desk.getByLabel('Due date (optional)').fill(dayIn(3));
  await shot(desk, 'task-assign');
  await press(desk, 'Assign the task');

  await press(field, /Canvass Mill Lane/, 'link');
  expect((await worker.listTasks()).items[0].dueAt).toBe(`${dayIn(3)}T18:59:59.999Z`);
  await press(field, 'I am blocked');
  await field.getByLabel('Reason').fill('The street is flooded');
  await press(field, 'Mark as blocked');
  await press(desk, /Canvass Mill Lane/, 'link');
  await expect(shown(desk, 'Wale Worker was blocked')).toBeVisible();
  await desk.getByLabel('Add a comment').fill('Take the footbridge');
  await press(desk, 'Send comment');
  await expect(shown(field, 'Take the footbridge')).toBeVisible();

  await move(field, 'Resume the task');
  await move(field, 'Mark as done');
  await press(desk, 'Reopen the task');
  await desk.getByLabel('Reason').fill('The odd numbers are left');
  await press(desk, 'Send it back');
  await expect(field.getByRole('button', { name: 'Start the task' })).toBeVisible();

  await press(desk, 'Edit the task', 'link');
  await desk.getByLabel('Title').fill('Canvass the odd numbers');
  await press(desk, 'Save changes');
  await expect(field.getByRole('heading', { name: 'Canvass the odd numbers' })).toBeVisible();
  await press(desk, 'Give it to someone else');
  await press(desk, /^Lena Lead/, 'radio');
  await expect(shown(field, 'This task is not with you or your branch.')).toBeVisible();
});

test('a worker opens and finishes a task offline, across a restart, and it syncs on reconnecting', async ({
  server,
  open,
}) => {
  const { teamId, lead, worker } = await smallTeam(server);
  const { firstTaskId: taskId } = await lead.assignTasks({
    teamId,
    title: 'Check the station',
    instructions: 'Count the booths',
    audience: 'everyone',
  });
  const page = await open(worker, '/tasks', OFFLINE_READY);
  await expect(shown(page, 'Check the station')).toBeVisible();
  await page.waitForFunction(
    "Object.values(localStorage).some((value) => value.includes('Count the booths'))",
  );
  await page.context().setOffline(true);
  await page.reload();

  await press(page, /Check the station/, 'link');
  await expect(shown(page, 'Count the booths')).toBeVisible();
  await page.getByRole('button', { name: 'Start the task' }).dblclick();
  await move(page, 'Mark as done');
  await expect(shown(page, 'Done', { exact: true })).toBeVisible();
  await page.getByLabel('Add a comment').fill('There are four');
  await press(page, 'Send comment');
  await expect(shown(page, 'Pending')).toHaveCount(2);
  await shot(page, 'task-offline');
  await page.reload();
  await expect(shown(page, 'Pending')).toHaveCount(2);
  expect((await lead.getTask({ taskId })).status).toBe('todo');

  await page.context().setOffline(false);
  await expect(shown(page, 'Wale Worker finished it')).toBeVisible();
  await expect(shown(page, 'Pending')).toHaveCount(0);
  expect((await lead.listTaskEvents({ taskId })).items.map(({ kind }) => kind)).toEqual([
    'comment',
    'done',
    'doing',
    'assigned',
  ]);
});

test('an owner gives an area a task, filters the board and exports what it shows', async ({
  server,
  open,
}) => {
  const { teamId, owner, worker, join } = await smallTeam(server);
  await join({ name: 'Dara Docker', areaName: 'Docks' });
  server.clock.advance(-3 * DAY);
  await owner.assignTasks({ teamId, title: 'Late posters', assigneeIds: [worker.memberId], due: dayIn(-2) });
  server.clock.advance(3 * DAY);
  const page = await open(owner, `/teams/${teamId}/tasks`);
  const rows = page.getByRole('link', { name: /To do/ });
  await press(page, 'Assign a task', 'link');
  await press(page, /^Area$/, 'radio');
  await press(page, /^Area of the members/);
  await press(page, /^North ward/, 'radio');
  await page.getByLabel('Title').fill('Hand out leaflets');
  await press(page, 'Assign the task');
  await expect(shown(page, 'Task assigned to 2 people')).toBeVisible();
  await expect(rows).toHaveCount(3);

  await press(page, 'Done', 'radio');
  await press(page, 'Clear the filters');
  await press(page, 'Area: Any area');
  await press(page, /^North ward/, 'radio');
  await press(page, 'Assignee: Anyone');
  await press(page, /^Wale Worker/, 'radio');
  await expect(rows).toHaveCount(2);
  await press(page, 'Overdue', 'checkbox');
  await expect(rows).toHaveText([/Late posters/]);

  const download = page.waitForEvent('download');
  await press(page, 'Export as a spreadsheet');
  const [, ...lines] = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toEqual([expect.stringMatching(/^Late posters,Wale Worker,North ward,todo,/)]);
});
