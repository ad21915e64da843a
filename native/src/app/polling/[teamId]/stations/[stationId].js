export { StationWorkScreen as default } from '@/features/headquarters/station/station-screen';
