import express from 'express';
import { modulesIn } from '../platform/modules.js';
import { appLinksRouter } from './app-links.js';
import { allowFraming } from './other-sites.js';

const pages = Object.assign({}, ...(await modulesIn('pages')).map((module) => module.pages));

/** Serves the script-free pages. Each module in `pages/` exports `pages`: `{ 'GET /path': (ctx, req) => page }`. */
export function pagesRouter(ctx) {
  const router = express.Router().use('/.well-known', appLinksRouter(ctx.config));
  const readForm = express.urlencoded({ limit: '8kb' });
  for (const [route, render] of Object.entries(pages)) {
    const [method, path] = route.split(' ');
    function prepare(_req, res, next) {
      if (path.startsWith('/embed/')) allowFraming(res);
      res.vary('Accept-Language').set('Cache-Control', method === 'GET' ? 'no-cache' : 'no-store');
      res.locals.isPage = true;
      next();
    }
    router[method.toLowerCase()](path, prepare, readForm, async (req, res) =>
      res.send(String(await render(ctx, req))),
    );
  }
  return router;
}
