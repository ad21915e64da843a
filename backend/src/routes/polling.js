export { getBoard } from '../services/board/board.js';
export { listDuties } from '../services/board/duties.js';
export { exportPolling } from '../services/board/exports.js';
export { listBoardGroups } from '../services/board/groups.js';
export { getBoardPins } from '../services/board/pins.js';
export { getStationWork } from '../services/board/station.js';
export { reportArrival, reportTurnout } from '../services/polling/attendance.js';
export {
  deleteDeployment,
  listDeployments,
  saveDeployment,
  searchTeamStations,
} from '../services/polling/coverage.js';
export { postMember, remindStation, withdrawPosting } from '../services/polling/postings.js';
export { settleProblem } from '../services/polling/problems.js';
export { clearRehearsal, listRehearsers, startRehearsal } from '../services/polling/rehearsals.js';
export { drawSample } from '../services/polling/samples.js';
