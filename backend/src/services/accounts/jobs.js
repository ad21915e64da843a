import { HOUR } from '@election-platform/contract/limits';
import { eraseAccount } from './erasure.js';
import { pruneSignIns } from './pruning.js';

export const jobs = {
  eraseAccount: { run: eraseAccount },
  pruneSignIns: { every: HOUR, run: pruneSignIns },
};
