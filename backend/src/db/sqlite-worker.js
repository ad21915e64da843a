import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const database = new Database(workerData.file, workerData.options);
const statements = new LRUCache({ max: 100, memoMethod: (sql) => database.prepare(sql) });

parentPort.on('message', (query) => {
  if (!query) {
    database.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({ rows: statements.memo(query.sql).all(query.parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ fault: { message, code } });
  }
});
