import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { statementRunner } from './sqlite-statements.js';

const database = new Database(workerData.file, workerData.options);
// Every commit empties it, so a larger one would mostly cost memory.
database.pragma('cache_size = -4000');
const run = statementRunner(database);

parentPort.on('message', (query) => {
  if (!query) {
    database.close();
    parentPort.close();
    return;
  }
  try {
    // The server's thread reads JSON faster than a cloned object.
    parentPort.postMessage(JSON.stringify(run(query).rows));
  } catch ({ message, code }) {
    parentPort.postMessage({ message, code });
  }
});
