import express from 'express';
import { modulesIn } from '../platform/modules.js';
import { Refusal } from '../platform/refusal.js';
import { html, page } from '../pages/html.js';
import { appLinksRouter } from './app-links.js';
import { allowFraming } from './other-sites.js';

const pages = Object.assign({}, ...(await modulesIn('pages')).map((module) => module.pages));

function refusalPage({ message }) {
  return page({
    title: message,
    body: html`<h1>${message}</h1>
      <p><a href="/">Open the app</a></p>`,
  });
}

/** Serves the script-free pages. Each module in `pages/` exports `pages`: `{ 'GET /path': (ctx, req) => page }`. */
export function pagesRouter(ctx) {
  const router = express.Router().use('/.well-known', appLinksRouter(ctx.config));
  const readForm = express.urlencoded({ limit: '8kb' });
  for (const [route, render] of Object.entries(pages)) {
    const [method, path] = route.split(' ');
    router[method.toLowerCase()](path, readForm, async (req, res) => {
      if (path.startsWith('/embed/')) allowFraming(res);
      res.set('Cache-Control', method === 'GET' ? 'no-cache' : 'no-store');
      try {
        res.send(String(await render(ctx, req)));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        res.status(error.status).send(String(refusalPage(error)));
      }
    });
  }
  return router;
}
