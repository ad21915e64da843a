export { EditSurveyScreen as default } from '@/features/surveys/builder-screen';
