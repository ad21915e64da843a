import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, PagedList, Screen, Section, Text } from '@/components';
import { useOnline } from '@/lib/connection';
import { useCall, usePagedCall } from '@/lib/query';
import { ArticleRow } from './article-row';

function SourceGroup({ source, onMore }) {
  const { t } = useTranslation('news');
  return (
    <Section
      title={source.name}
      action={{ label: t('more'), 'aria-label': t('moreFrom', { name: source.name }), onPress: onMore }}
    >
      {source.articles.map((article) => (
        <ArticleRow key={article.id} article={article} showsSource={false} />
      ))}
    </Section>
  );
}

export function NewsScreen() {
  const { t } = useTranslation('news');
  const [sourceId, setSource] = useState(null);
  const news = useCall('getNews');
  const articles = usePagedCall('listArticles', { sourceId }, { enabled: Boolean(sourceId) });
  const sources = news.data?.sources ?? [];
  const online = useOnline();
  const saved = articles.data ? undefined : sources.find(({ id }) => id === sourceId)?.articles;
  const options = [
    { value: null, label: t('all') },
    ...sources.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const empty = { icon: 'file-text', title: t('none'), text: t('noneText') };
  const footer = sources.length > 0 && (
    <Text variant="caption" tone="muted">
      {t('unranked')}
    </Text>
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      pinned={
        (sources.length > 1 || Boolean(sourceId)) && (
          <ChipGroup label={t('source')} options={options} value={sourceId} onChange={setSource} scroll />
        )
      }
    >
      {sourceId ? (
        <PagedList
          key={sourceId}
          query={articles}
          items={saved}
          footer={
            saved &&
            !online && (
              <Text variant="caption" tone="muted">
                {t('savedOnly')}
              </Text>
            )
          }
          empty={empty}
          renderItem={({ item }) => <ArticleRow article={item} />}
        />
      ) : (
        <PagedList
          query={news}
          items={sources}
          empty={empty}
          footer={footer}
          renderItem={({ item }) => <SourceGroup source={item} onMore={() => setSource(item.id)} />}
        />
      )}
    </Screen>
  );
}
