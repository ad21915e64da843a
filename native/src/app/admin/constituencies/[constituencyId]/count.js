export { StationCountScreen as default } from '@/features/admin/station-count-screen';
