export { RoleRequestScreen as default } from '@/features/role-requests/request-screen';
