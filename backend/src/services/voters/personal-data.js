import { deleteSome, writeInSteps } from '../../db/steps.js';

export const eraseBulk = (db, user) =>
  writeInSteps(db, (tx) => deleteSome(tx, 'voters', (voters) => voters.where('ownerId', '=', user.id)));
