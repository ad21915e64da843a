export { EditConstituencyScreen as default } from '@/features/admin/constituency-form';
