export { MySurveysScreen as default } from '@/features/surveys/my-surveys-screen';
