import { DAY } from '@election-platform/contract/limits';
import { removeOldUpgradeCopies } from '../../db/upgrade-copy.js';

export const jobs = { removeOldUpgradeCopies: { every: DAY, run: removeOldUpgradeCopies } };
