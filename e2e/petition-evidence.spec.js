import { uploadPhoto } from '../backend/tests/support/complaints.js';
import { newElection } from '../backend/tests/support/imports.js';
import { act, contestedSeat } from '../backend/tests/support/inbox.js';
import { link } from './support/accounts.js';
import { button } from './support/complaints.js';
import { expect, shot, test } from './support/test.js';

const filled = (length) => 'Water has run down the road since Monday. '.repeat(50).slice(0, length);

test("a reader goes from a petition to the seat's table, and from a figure to the petitions behind it", async ({
  server,
  page,
}) => {
  const { ref, stefan, file, promote } = await contestedSeat(server, { holdsOffice: true });
  await promote(await file({ title: 'Dark canal path' }));
  await act(stefan, await promote(ref), 'resolve');
  await page.goto(`/complaints/${ref.complaintId}`);
  await link(page, "Compare the candidates' records").scrollIntoViewIfNeeded();
  await shot(page, 'stances');
  await link(page, "Compare the candidates' records").click();
  await expect(page.getByRole('article')).toHaveText([/Miriam/, /Stefan/]);
  await shot(page, 'records');
  await link(page, 'Stefan Adeyar, Resolved: 1').click();
  await expect(link(page, /50 supports/)).toHaveText([/Burst water main/]);
  await page.getByRole('tab', { name: 'Received · 2' }).click();
  await expect(link(page, /50 supports/)).toHaveCount(2);
  await shot(page, 'record-petitions');
});

test('a figure among the candidates side by side opens the petitions behind it', async ({ server, page }) => {
  const { ref, miriam, promote } = await contestedSeat(server);
  await promote(ref);
  const election = await newElection(server, await server.admin());
  await election.load('constituencies', 'code,name\nA,Alder');
  await election.load('results', 'constituency,name\nA,Miriam Okafell');
  await server.ctx.db.write((tx) =>
    tx.updateTable('results').set({ candidateProfileId: miriam.profileId }).execute(),
  );
  await page.goto(`/constituencies/${(await election.constituency('A')).id}/compare`);
  await link(page, 'Miriam Okafell, Petitions received: 1').click();
  await expect(link(page, /50 supports/)).toHaveText([/Burst water main/]);
});

test('the longest petition prints on one sheet, as a letter and as a poster', async ({ server, page }) => {
  const { area, author, miriam, stefan, file, promote } = await contestedSeat(server);
  const photoUrls = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(author)));
  const longest = { title: filled(120), body: filled(2000), place: filled(200), lat: 6, lng: 3, photoUrls };
  const ref = await promote(await file(longest));
  const others = await Promise.all([1, 2, 3, 4].map(() => server.candidate({ area })));
  for (const candidate of [miriam, stefan, ...others])
    await act(candidate, ref, 'pass', { text: filled(2000), passedTo: 'Water Board', reference: 'WB/41' });

  await page.goto(`/complaints/${ref.complaintId}`);
  for (const name of ['letter', 'poster']) {
    const opening = page.context().waitForEvent('page');
    await button(page, new RegExp(`^Print as a ${name}`)).click();
    const sheet = await opening;
    await expect(sheet.getByRole('img', { name: /QR code/ })).toBeVisible();
    await sheet.waitForLoadState();
    for (const format of ['A4', 'Letter'])
      expect
        .soft(String(await sheet.pdf({ format })).match(/\/Type \/Page\b/g), `${name} on ${format}`)
        .toHaveLength(1);
    await sheet.setViewportSize({ width: 710, height: 1000 });
    await sheet.emulateMedia({ media: 'print' });
    await shot(sheet, name);
  }
});
