export { OfficersScreen as default } from '@/features/admin/officers-screen';
