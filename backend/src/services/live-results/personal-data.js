import { followsOf } from './following.js';

// Follows go with the user's row.
export async function exportData({ db }, user) {
  return { followedRaces: await followsOf(db.read, user).select('name').execute() };
}
