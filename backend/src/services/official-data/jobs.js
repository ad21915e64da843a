import { mendResults } from './old-results.js';

// Migration 060 schedules this for each election.
export const jobs = { mendResults: { run: mendResults } };
