export { AreasScreen as default } from '@/features/admin/areas-screen';
