export { DayScreen as default } from '@/features/guides/day-screen';
