import { FeedRow } from '@/components';
import { formatAge } from '@/lib/format';
import { articleLink } from './article-link';

export function ArticleRow({ article, showsSource = true }) {
  const age = formatAge(article.publishedAt);
  return (
    <FeedRow
      {...articleLink(article)}
      title={article.title}
      detail={showsSource ? `${article.sourceName} · ${age}` : age}
    />
  );
}
