import { DAY } from '@election-platform/contract/limits';
import { deleteSome, writeInSteps } from '../../db/steps.js';
import { IDLE_LIMITS, OFFICIAL_ROLES } from './sessions.js';
import { userChanged } from './users.js';

const DEVICE_KNOWN_FOR = 365 * DAY;
const STEP = 250;

// A push registration goes with its session, and an open socket closes when its user changes.
const endSome = (narrow) => async (tx) => {
  const some = narrow(tx.selectFrom('sessions'), tx).select('id').limit(STEP);
  const ended = await tx.deleteFrom('sessions').where('id', 'in', some).returning('userId').execute();
  for (const { userId } of ended) userChanged(tx, userId);
  return ended.length === STEP;
};

const ordinary = (sessions, tx) => sessions.where('usedAt', '<=', tx.now - IDLE_LIMITS.ordinary);

const official = (sessions, tx) =>
  sessions
    .where('userId', 'in', tx.selectFrom('userRoles').select('userId').where('role', 'in', OFFICIAL_ROLES))
    .where('usedAt', '<=', tx.now - IDLE_LIMITS.official);

export async function pruneSignIns({ db }) {
  await writeInSteps(db, endSome(ordinary));
  await writeInSteps(db, endSome(official));
  await writeInSteps(db, (tx) =>
    deleteSome(tx, 'knownDevices', (devices) => devices.where('usedAt', '<', tx.now - DEVICE_KNOWN_FOR)),
  );
}
