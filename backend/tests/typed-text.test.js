import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import escapeHtml from 'escape-html';
import { modulesIn } from '../src/platform/modules.js';
import { expectations } from './support/access/expectations.js';
import { startScene } from './support/access/scene.js';

const MARKUP = `"'><xss onload=1>`;
const FORMULAS = ['=1+1', '+1+1', '-1+1', '@SUM(1)'];
let typedCount = 0;
// Every text in the scene is at once a formula, a tag, a cell break and the end of a calendar's event.
const typed = (text) => `${FORMULAS[typedCount++ % FORMULAS.length]}${MARKUP},=2;=3\nEND:VEVENT\n${text}`;

const scene = await startScene({ typed });
after(() => scene.close());
const { server, ids } = scene;

const routes = (await modulesIn('pages')).flatMap(({ pages = {} }) => Object.keys(pages));
const producing = (type) => expectations.filter(({ call }) => call.produces === type);

async function download({ name, readers, inputFor }) {
  const { status, headers, body } = await scene.cast[readers[0]].attempt(
    name,
    await inputFor(scene, readers[0]),
  );
  assert.equal(status, 200);
  assert.match(headers.get('content-disposition'), /^attachment; filename=[\w.-]+$/);
  return body.toString();
}

for (const route of routes.filter((one) => one !== 'GET /delete-account')) {
  test(`markup stays text in ${route}`, async () => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, param) => ({ ...ids, topic: 'ballot' })[param]);
    const form = new URLSearchParams({ q: MARKUP, contact: MARKUP, password: MARKUP });
    const requests = method === 'GET' ? [[path], [`${path}?${form}`]] : [[path, { method, body: form }]];
    for (const [address, options] of requests) {
      const response = await fetch(server.url + address, options);
      const page = await response.text();
      assert.equal(response.status, method === 'GET' ? 200 : 422);
      assert.ok(page.includes(escapeHtml(MARKUP)), 'The page shows none of the typed text');
      assert.doesNotMatch(page, /<xss|<script/);
    }
  });
}

// The trend holds only dates, categories and counts.
for (const expectation of producing('text/csv').filter(({ name }) => name !== 'exportInboxTrend')) {
  test(`formulas stay text in ${expectation.name}`, async () => {
    const cells = parse(await download(expectation), { bom: true }).flat();
    const typedCells = cells.filter((cell) => cell.includes(MARKUP));
    assert.ok(typedCells.length > 0);
    for (const cell of typedCells) assert.ok(cell.includes(',=2;=3'), 'A cell was split');
    assert.deepEqual(
      cells.filter((cell) => /^[=+\-@\t\r]/.test(cell) && Number.isNaN(Number(cell))),
      [],
    );
  });
}

for (const expectation of producing('text/calendar')) {
  test(`typed text adds no line to ${expectation.name}`, async () => {
    const lines = (await download(expectation))
      .replaceAll('\r\n ', '')
      .trim()
      .split(/\r\n|\r|\n/);
    assert.ok(lines.some((line) => line.startsWith('SUMMARY') && line.includes(MARKUP)));
    const count = (wanted) => lines.filter((line) => line === wanted).length;
    assert.deepEqual([count('BEGIN:VEVENT'), count('END:VEVENT')], [2, 2]);
    assert.deepEqual(
      lines.filter((line) => !/^[A-Z-]+[:;]/.test(line)),
      [],
    );
  });
}

test('the boundaries and a person’s own data download as JSON that holds the text as it was typed', async () => {
  const [boundaries] = producing('application/geo+json');
  assert.ok(JSON.parse(await download(boundaries)).features[0].properties.name.includes(MARKUP));
  const { headers, body } = await scene.cast.author.attempt('exportMe');
  assert.match(headers.get('content-disposition'), /^attachment/);
  assert.equal(body.account.name, scene.cast.author.user.name);
});
