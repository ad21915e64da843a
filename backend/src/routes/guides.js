export { downloadCalendar } from '../services/guides/calendar.js';
export {
  copyGuide,
  discardGuideDraft,
  getGuideEditor,
  publishGuidePart,
  saveGuideDraft,
  withdrawGuidePart,
} from '../services/guides/editing.js';
export { getElectionDay } from '../services/guides/election-day.js';
export { getGuide } from '../services/guides/guide.js';
export { addKeyDate, deleteKeyDate, getKeyDates, updateKeyDate } from '../services/guides/key-dates.js';
