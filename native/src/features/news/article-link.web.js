import { openWebPage } from '@/lib/share';

// News sites often refuse to be framed, so a browser opens a new tab.
export const articleLink = (article) => ({ role: 'link', onPress: () => openWebPage(article.url) });
