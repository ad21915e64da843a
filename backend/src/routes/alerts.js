export { listAlertTargets, previewAlert } from '../services/alerts/audience.js';
export { getAlert, listSentAlerts, muteSender, unmuteSender } from '../services/alerts/reading.js';
export { sendAlert } from '../services/alerts/sending.js';
