export { ConstituencyScreen as default } from '@/features/elections/constituency-screen';
