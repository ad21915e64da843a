export { AddMemberScreen as default } from '@/features/teams/add-member-screen';
