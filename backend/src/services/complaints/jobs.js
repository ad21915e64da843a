import { HOUR } from '@election-platform/contract/limits';
import { expireTrends } from './support-days.js';

export const jobs = { expireTrends: { every: HOUR, run: expireTrends } };
