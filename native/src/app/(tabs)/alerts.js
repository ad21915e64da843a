export { FeedScreen as default } from '@/features/notifications/feed-screen';
