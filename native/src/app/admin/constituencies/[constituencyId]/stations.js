export { StationsScreen as default } from '@/features/admin/stations-screen';
