/** The props that make a row open an article: on a phone, in the app's own viewer. */
export const articleLink = (article) => ({ href: `/news/${article.id}` });
