export { NewsSourcesScreen as default } from '@/features/news/sources-screen';
