export { MemberScreen as default } from '@/features/team-tree/member-screen';
