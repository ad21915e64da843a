export {
  checkConfirmation,
  getConfirmation,
  sendConfirmation,
} from '../services/confirmations/confirming.js';
export { getCodeChannels, sendAccountCode } from '../services/confirmations/visitors.js';
