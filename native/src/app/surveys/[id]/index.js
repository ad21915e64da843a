export { AnswerScreen as default } from '@/features/surveys/answer-screen';
