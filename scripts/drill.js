// The full fault drill. docs/operations.md describes it.
import { runDrill } from '../backend/tests/drill/drill.js';

for (const engine of ['sqlite', 'postgres']) console.log(await runDrill({ engine, kills: 50 }));
