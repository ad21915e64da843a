import { DAY, HOUR } from '@election-platform/contract/limits';
import { deleteSome, writeInSteps } from '../../db/steps.js';
import { CONTACT_REST, dayOf } from './limits.js';
import { sendCode } from './sending.js';

const LONGEST_WAIT = 7 * DAY;

async function pruneCodes({ db, clock }) {
  const now = clock.now();
  const prune = (table, condition) =>
    writeInSteps(db, (tx) => deleteSome(tx, table, (rows) => rows.where(condition)));
  const isOver = (eb) =>
    eb('state', '=', 'ended').or(eb('state', '!=', 'waiting').and('expiresAt', '<', now));
  await prune('contactCodes', (eb) => eb('createdAt', '<', now - DAY).and(isOver(eb)));
  await prune('contactCodes', (eb) => eb('createdAt', '<', now - LONGEST_WAIT));
  await prune('formerContacts', (eb) => eb('createdAt', '<', now - CONTACT_REST));
  await prune('codeDays', (eb) => eb('id', '<', dayOf(now)));
}

export const jobs = {
  mailCode: { run: sendCode },
  textCode: { run: sendCode },
  pruneCodes: { every: HOUR, run: pruneCodes },
};
