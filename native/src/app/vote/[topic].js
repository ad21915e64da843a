export { TopicScreen as default } from '@/features/guides/topic-screen';
