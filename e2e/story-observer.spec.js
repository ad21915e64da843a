import { pollingDay } from '../backend/tests/support/polling.js';
import { button, link, seen } from './support/polling.js';
import { expect, LAPTOP, shot, test } from './support/test.js';

const HIRED = 30;
const GIG = {
  'What needs doing': 'Observe one station from opening to the count.',
  Area: 'Westfield',
  'Fee for each worker': '40',
  Currency: 'USD',
  Slots: String(HIRED),
};

test('an observer mission hires through a gig, watches a random sample and finds an altered station', async ({
  server,
  open,
}) => {
  const { admin, votesOf } = await pollingDay(server, { moreStations: 120 });
  const head = await server.person({ name: 'Vote Watch', roles: ['observer'] });
  const desk = await open(head, '/', LAPTOP);
  const [rail, dialog] = [desk.getByRole('navigation'), desk.getByRole('dialog')];
  await link(rail, 'Gigs').click();
  await link(desk, 'Post a gig').click();
  for (const [label, value] of Object.entries(GIG)) await desk.getByLabel(label, { exact: true }).fill(value);
  await button(desk, 'Post this gig').click();
  await seen(desk, 'Nobody has applied yet');

  const gigId = desk.url().split('/').pop();
  const workers = [];
  while (workers.length < HIRED)
    workers.push(await server.person({ name: `Observer ${10 + workers.length}` }));
  await Promise.all(workers.map((worker) => worker.applyForGig({ gigId })));
  await button(desk, 'Choose several').click();
  await button(desk, `Choose the first ${HIRED}`).click();
  await button(desk, `Accept ${HIRED} applicants`).click();
  await button(dialog, 'Accept').click();
  await link(desk, 'Start a team').click();
  await desk.getByLabel('Team name').fill('Westfield mission');
  await button(desk, 'Create the team').click();
  await expect(button(desk, 'Invite the accepted workers')).toBeVisible();
  await shot(desk, 'mission-gig');
  await button(desk, 'Invite the accepted workers').click();
  await button(dialog, 'Send the invitations').click();
  await seen(desk, `${HIRED} workers invited`);

  const phone = await open(workers[0]);
  await link(phone, 'You are invited to join a team').click();
  await expect(button(phone, 'Westfield mission')).toBeVisible();
  await shot(phone, 'hired-invited');
  await button(phone, 'Westfield mission').click();
  await button(phone, 'Join this team').click();

  await link(rail, 'Station board').click();
  await button(desk, 'Choose an election').click();
  await button(desk, /Assembly election/).click();
  await desk.getByRole('checkbox', { name: /Westfield/ }).click();
  await button(desk, 'Cover 1 constituency').click();
  await button(desk, 'Use the starter checklists').click();
  await button(desk, 'Draw a sample').click();
  await desk.getByLabel('Stations to draw').fill(String(HIRED));
  await desk.keyboard.press('Enter');
  await seen(desk, 'with the seed');
  await shot(desk, 'mission-prepare');
  await button(desk, 'Fill empty stations').click();
  await expect(desk.getByRole('checkbox', { name: `${HIRED} Nobody posted` })).toBeVisible();
  await button(desk, /Post a member to/)
    .first()
    .click();
  await expect(dialog.getByRole('radio', { name: /Observer 10/ })).toBeVisible();
  await shot(desk, 'mission-posting');
  await dialog.getByRole('radio', { name: /Observer 10/ }).click();

  await link(phone, 'My polling station').click();
  await button(phone, 'I have arrived').click();
  await link(phone, 'Next: Opening checklist').click();
  await phone.getByLabel('When did voting start?').fill('815');
  await button(phone, 'Send the answers').click();
  await expect(link(phone, /Opening checklist.*Received/)).toBeVisible();
  await shot(phone, 'hired-station');

  const [{ id: teamId }] = (await head.listTeams()).items;
  const { items: sample } = await head.getBoard({ teamId, sampled: true, limit: HIRED });
  for (const [n, worker] of workers.entries()) {
    const [offer] = (await worker.listSeatOffers()).items;
    if (offer) await worker.joinTeam({ code: (await worker.openSeatOffer(offer)).joinCode });
    await worker.sendCount({ teamId, stationId: sample[n].id, votes: votesOf([100 + n, 90 - n]) });
  }
  await admin.saveStationResults({ stationId: sample[0].id, votes: votesOf([60, 130]) });
  for (const [name, text] of Object.entries({
    Totals: '±',
    Answers: '08:15',
    Differences: 'Winning margin',
  })) {
    await desk.getByRole('tab', { name }).click();
    await seen(desk, text);
    await shot(desk, `mission-${name}`);
  }
  await desk.getByRole('row', { name: sample[0].name }).press('Enter');
  await expect(desk.getByRole('complementary')).toContainText('Version 1 from Observer 10');
  await shot(desk, 'mission-station');
});
