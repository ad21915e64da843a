import { nullable, text, time } from '../schema.js';

export async function up({ addColumns, index }) {
  await addColumns('jobs', { lastError: nullable(text), setAsideAt: nullable(time) });
  await index('jobs', ['name', 'setAsideAt'], { where: '"setAsideAt" is not null' });
}
