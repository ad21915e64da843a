export { answerSurvey, getSurvey, listEligibleSurveys } from '../services/surveys/answering.js';
export {
  closeSurvey,
  createSurvey,
  deleteSurvey,
  listMySurveys,
  publishSurvey,
  setSurveyPage,
  updateSurvey,
} from '../services/surveys/drafts.js';
export { getSurveyResults, getSurveyTrend } from '../services/surveys/results.js';
export { exportSurveyResults } from '../services/surveys/spreadsheet.js';
