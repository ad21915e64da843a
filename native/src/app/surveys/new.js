export { BuilderScreen as default } from '@/features/surveys/builder-screen';
