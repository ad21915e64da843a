import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const database = new Database(workerData.file, workerData.options);

parentPort.on('message', (query) => {
  if (!query) {
    database.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({ rows: database.prepare(query.sql).all(query.parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ fault: { message, code } });
  }
});
