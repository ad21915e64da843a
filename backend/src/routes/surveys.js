export { answerSurvey, getSurvey, listEligibleSurveys } from '../services/surveys/answering.js';
export {
  createSurvey,
  deleteSurvey,
  listMySurveys,
  publishSurvey,
  updateSurvey,
} from '../services/surveys/drafts.js';
export { getSurveyResults, getSurveyTrend } from '../services/surveys/results.js';
