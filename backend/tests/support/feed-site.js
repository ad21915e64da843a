import { once } from 'node:events';
import http from 'node:http';

export const FEEDS_ON_LOOPBACK = { FEED_ALLOWED_ADDRESSES: '127.0.0.1' };

export const rssOf = (items) =>
  `<rss version="2.0"><channel><title>Feed</title>${items.map(([title, link, date = '']) => `<item><title>${title}</title><link>${link}</link><pubDate>${date}</pubDate></item>`).join('')}</channel></rss>`;

/** A news site on loopback. `pages` maps a path to its body, or to a request handler. */
export async function startFeedSite(pages) {
  const requests = [];
  const site = http.createServer((req, res) => {
    requests.push(req);
    const page = pages[req.url];
    if (typeof page === 'function') page(req, res);
    else res.writeHead(page ? 200 : 404).end(page);
  });
  await once(site.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${site.address().port}`,
    requests,
    close: () => site.close().closeAllConnections(),
  };
}
