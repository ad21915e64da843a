import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryState, Screen } from '@/components';
import { useCall } from '@/lib/query';
import { openWebPage } from '@/lib/share';
import { WebPage } from './web-page';

export function ArticleScreen() {
  const { t } = useTranslation('news');
  const { id: articleId } = useLocalSearchParams();
  const article = useCall('getArticle', { articleId });
  const { sourceName = t('title'), title, url } = article.data ?? {};
  return (
    <Screen
      title={sourceName}
      subtitle={title}
      scroll={!url}
      actions={
        url && <IconButton icon="external-link" label={t('openOutside')} onPress={() => openWebPage(url)} />
      }
    >
      <QueryState query={article}>{() => <WebPage url={url} />}</QueryState>
    </Screen>
  );
}
