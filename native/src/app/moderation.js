export { NoticesScreen as default } from '@/features/moderation/notices-screen';
