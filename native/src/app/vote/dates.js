export { DatesScreen as default } from '@/features/guides/dates-screen';
