import { HOUR, MINUTE } from '@election-platform/contract/limits';
import { lookForBursts } from './bursts.js';
import { settleClaims } from './claims.js';
import { expireTrends } from './support-days.js';

export const jobs = {
  expireTrends: { every: HOUR, run: expireTrends },
  settleClaims: { every: 5 * MINUTE, run: settleClaims },
  findSupportBursts: { run: lookForBursts },
};
