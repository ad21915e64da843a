// Every server test in one process, since loading and warming up the server is half the cost of a file run alone.
import { readdirSync } from 'node:fs';
import { after, describe, test } from 'node:test';

const files = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.test.js'));

// The suite keeps a file's hooks to its own tests, and the test around it loads one file at a time.
for (const file of files) test(file, () => describe('tests', () => import(`./${file}`)));

// A file that fails while it loads can leave a server listening.
after(() => setTimeout(() => process.exit(), 10_000).unref());
