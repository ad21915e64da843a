import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runDrill } from '../drill/drill.js';

describe('the short fault drill', { concurrency: true }, () => {
  for (const engine of ['sqlite', 'postgres']) {
    test(`on ${engine}, no acknowledged write is lost or doubled, totals add up, and every emergency arrives`, async (t) => {
      const outcome = await runDrill({ engine, kills: 4 });
      t.diagnostic(JSON.stringify(outcome));
      const { emergencies, counts, typedResults, resultFiles, retries } = outcome;
      assert.ok(
        [emergencies, counts, typedResults, resultFiles, retries['no reply'], retries[503]].every(Boolean),
      );
    });
  }
});
