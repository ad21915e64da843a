export { ReviewScreen as default } from '@/features/role-requests/review-screen';
