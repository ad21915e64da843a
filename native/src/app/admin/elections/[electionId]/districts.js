export { DistrictsScreen as default } from '@/features/admin/districts-screen';
