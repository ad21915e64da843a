export { ElectionsScreen as default } from '@/features/admin/elections-screen';
