export {
  addStarterChecklists,
  createChecklist,
  deleteChecklist,
  listChecklists,
  updateChecklist,
} from '../services/checklists/editing.js';
export { getChecklistFigures } from '../services/checklists/figures.js';
export { answerChecklist } from '../services/checklists/replies.js';
