export { StationFiguresScreen as default } from '@/features/admin/station-figures-screen';
