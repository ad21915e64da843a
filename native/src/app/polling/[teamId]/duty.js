export { DutyScreen as default } from '@/features/duty/duty-screen';
