import { inOneWrite } from '../../platform/jobs.js';
import { restoreProfile } from './ballot-profiles.js';
import { followRoles } from './credentials.js';

// Migration 031 schedules this, since a migration cannot reach the search index.
async function mendProfiles(tx, { userIds = [], resultIds = [] }) {
  for (const userId of userIds) await followRoles(tx, userId);
  for (const resultId of resultIds) await restoreProfile(tx, resultId);
}

export const jobs = { mendProfiles: { run: inOneWrite(mendProfiles) } };
