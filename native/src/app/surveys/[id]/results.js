export { SurveyResultsScreen as default } from '@/features/surveys/results-screen';
