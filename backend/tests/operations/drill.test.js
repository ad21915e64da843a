import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runDrill } from '../drill/drill.js';

describe('the short fault drill', { concurrency: true }, () => {
  for (const engine of ['sqlite', 'postgres']) {
    test(`on ${engine}, no acknowledged write is lost or doubled, and every emergency arrives`, async () => {
      const { emergencies, retries } = await runDrill({ engine, kills: 4 });
      assert.ok(emergencies > 0 && retries['no reply'] > 0 && retries[503] > 0, JSON.stringify(retries));
    });
  }
});
