export { DetailScreen as default } from '@/features/complaint-page/detail-screen';
