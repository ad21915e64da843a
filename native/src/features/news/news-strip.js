import { ScrollView } from 'react-native';
import { Card, Text } from '@/components';
import { formatAge } from '@/lib/format';
import { articleLink } from './article-link';

export function NewsStrip({ articles }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {articles.map((article) => (
        <Card key={article.id} className="w-60" {...articleLink(article)}>
          <Text variant="overline" tone="positive" numberOfLines={1}>
            {article.sourceName}
          </Text>
          <Text variant="label" numberOfLines={3} className="grow">
            {article.title}
          </Text>
          <Text variant="caption" tone="muted">
            {formatAge(article.publishedAt)}
          </Text>
        </Card>
      ))}
    </ScrollView>
  );
}
