import { ADMIN } from './readers.js';

export const expected = { listFailedJobs: [ADMIN, {}], retryFailedJobs: [ADMIN, { name: 'removeFiles' }] };
