import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { importChecked } from '../src/platform/modules.js';
import { scratchFolder } from './support/processes.js';

test('a module that is found by name fails on a misspelt export, and says which', async (t) => {
  const folder = await scratchFolder();
  t.after(folder.remove);
  const url = pathToFileURL(`${folder.path}/personal-data.mjs`);
  await writeFile(url, 'export function exportData() {}\nexport function earse() {}');
  await assert.rejects(importChecked(url, ['exportData', 'erase']), /personal-data\.mjs exports earse\./);
});

test('every page and command is either found by its export, or is a part that another imports', async () => {
  for (const [name, exported] of Object.entries({ pages: 'pages', commands: 'addCommand' })) {
    const folder = new URL(`../src/${name}/`, import.meta.url);
    const files = (await readdir(folder)).filter((file) => file.endsWith('.js'));
    const sources = (await Promise.all(files.map((file) => readFile(new URL(file, folder))))).join();
    for (const file of files.filter((part) => !sources.includes(`'./${part}'`)))
      assert.ok(
        exported in (await import(new URL(file, folder))),
        `${name}/${file} does not export ${exported}`,
      );
  }
});
