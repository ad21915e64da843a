export { RepliesScreen as default } from '@/features/inbox/replies-screen';
