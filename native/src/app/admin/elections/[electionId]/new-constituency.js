export { NewConstituencyScreen as default } from '@/features/admin/constituency-form';
