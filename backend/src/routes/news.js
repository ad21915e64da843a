export { getArticle, getNews, listArticles } from '../services/news/articles.js';
export {
  addNewsSource,
  listNewsSources,
  removeNewsSource,
  updateNewsSource,
} from '../services/news/sources.js';
