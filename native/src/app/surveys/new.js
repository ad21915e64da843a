export { NewSurveyScreen as default } from '@/features/surveys/builder-screen';
