import AxeBuilder from '@axe-core/playwright';
import { smallTeam } from '../backend/tests/support/teams.js';
import { expect, LAPTOP, shot, test } from './support/test.js';

test('on a laptop a lead goes down a table of tasks by keyboard, and each opens beside it', async ({
  server,
  open,
}) => {
  const { teamId, lead, worker } = await smallTeam(server);
  for (const title of ['Canvass Mill Lane', 'Put up posters', 'Book the hall'])
    await lead.assignTasks({ teamId, title, assigneeIds: [worker.memberId] });
  const page = await open(lead, `/teams/${teamId}/tasks`, LAPTOP);
  const rows = page.getByRole('table', { name: 'Task board' }).getByRole('row');
  await expect(rows).toHaveCount(4);
  await shot(page, 'laptop-table');

  await rows.nth(1).focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  const detail = page.getByRole('complementary');
  await expect(detail).toContainText(await rows.nth(2).getByRole('cell').first().innerText());
  await expect(rows.nth(2)).toBeFocused();
  await shot(page, 'laptop-detail');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await detail.getByRole('button', { name: 'Close' }).click();
  await expect(detail).toHaveCount(0);
});
