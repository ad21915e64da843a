export { listAuditEntries } from '../services/moderation/audit-log.js';
export { blockAuthor, listBlocks, unblock } from '../services/moderation/block-list.js';
export { appealDecision, moderateContent, reportContent } from '../services/moderation/cases.js';
export { listModerationNotices } from '../services/moderation/notices.js';
export { listModerationCases } from '../services/moderation/queue.js';
export { liftSuspension, listSuspensions, suspendAccount } from '../services/moderation/suspensions.js';
