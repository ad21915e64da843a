export { ContestScreen as default } from '@/features/admin/contest-screen';
