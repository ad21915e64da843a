export { TeamScreen as default } from '@/features/team-tree/team-screen';
