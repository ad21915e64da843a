import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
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
