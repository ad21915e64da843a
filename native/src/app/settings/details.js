export { DetailsScreen as default } from '@/features/settings/details-screen';
