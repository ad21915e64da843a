export { SurveysScreen as default } from '@/features/surveys/surveys-screen';
