export {
  commentOnReport,
  escalateReport,
  handBackEmergency,
  takeEmergency,
} from '../services/reports/answers.js';
export { getReportConstituency } from '../services/reports/constituency.js';
export { getReport } from '../services/reports/detail.js';
export { listEmergencies } from '../services/reports/emergencies.js';
export { exportReports, listGigReports, listTeamReports } from '../services/reports/feed.js';
export { getTeamOverview, listQuietMembers } from '../services/reports/overview.js';
export { clearUnreadReports, markReportRead } from '../services/reports/receipts.js';
export { addReportPhotos, createReport, locateReport } from '../services/reports/send.js';
