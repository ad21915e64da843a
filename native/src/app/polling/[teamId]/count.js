export { CountScreen as default } from '@/features/duty/count/count-screen';
