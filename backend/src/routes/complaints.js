export { getComplaint } from '../services/complaints/detail.js';
export { listComplaintRecipients } from '../services/complaints/recipients.js';
