export { DetailScreen as default } from '@/features/complaints/detail/detail-screen';
