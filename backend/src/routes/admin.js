export { listFailedJobs, retryFailedJobs } from '../services/admin/failed-jobs.js';
export { getOperator, saveOperator } from '../services/admin/operator.js';
export { getAdminOverview } from '../services/admin/overview.js';
