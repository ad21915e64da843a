import { MINUTE } from '@election-platform/contract/limits';
import { pollSources } from './polling.js';

export const jobs = {
  pollNews: { every: 5 * MINUTE, run: pollSources },
  fetchChangedSources: { run: pollSources },
};
