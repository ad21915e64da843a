export { ArticleScreen as default } from '@/features/news/article-screen';
