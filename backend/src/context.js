import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import pino from 'pino';
import { openDatabase } from './db/database.js';
import { createAdmission } from './platform/admission.js';
import { createCache } from './platform/cache.js';
import { diskStore } from './platform/disk-store.js';
import { watchHealth } from './platform/health.js';
import { objectStore } from './platform/object-store.js';
import { createRates } from './platform/rates.js';
import { createWordQueue } from './platform/word-queue.js';

// Database errors carry the offending row in other fields, and with it people's contacts.
const withoutData = ({ name, message, code, stack }) => ({ name, message, code, stack });

/** Everything that a service may use. `parts` replaces the clock or adds to it, as tests and the demo do. */
export async function openContext(config, parts = {}) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const {
    clock = { now: Date.now },
    log = pino({ level: config.logLevel, serializers: { err: withoutData } }),
  } = parts;
  const events = new EventEmitter().setMaxListeners(0);
  const db = await openDatabase({ config, clock, events, log, migrations: parts.migrations });
  const files = config.objectStore ? objectStore(config.objectStore) : diskStore(config);
  return {
    config,
    clock,
    log,
    events,
    db,
    cache: createCache({ events, clock }),
    admission: createAdmission({ db, events }),
    rates: createRates(db),
    wordQueue: createWordQueue({ db, events, log }),
    checkHealth: watchHealth({ db, files, events }),
    files,
    ...parts,
  };
}
