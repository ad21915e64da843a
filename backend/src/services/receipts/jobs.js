import { DAY } from '@election-platform/contract/limits';
import { pruneReceipts } from './pruning.js';

export const jobs = {
  pruneReceipts: { every: 30 * DAY, run: pruneReceipts },
  pruneMoreReceipts: { run: pruneReceipts },
};
