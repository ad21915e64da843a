import { nullable, text } from '../schema.js';

export async function up({ addColumns, index }) {
  // `stations` is a view, so nothing can refer to it.
  for (const table of ['tasks', 'reports']) {
    await addColumns(table, { stationId: nullable(text) });
    await index(table, ['stationId', 'teamId', 'createdAt'], { where: '"stationId" is not null' });
  }
}
