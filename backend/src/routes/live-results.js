export { downloadStationResults } from '../services/live-results/by-station.js';
export { getLiveResults } from '../services/live-results/count.js';
export { followRace, listFollowedRaces, unfollowRace } from '../services/live-results/following.js';
