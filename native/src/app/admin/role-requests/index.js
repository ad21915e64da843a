export { ReviewListScreen as default } from '@/features/role-requests/review-list-screen';
