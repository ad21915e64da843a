import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import staticFiles from 'express-static-gzip';

const BUILD = fileURLToPath(new URL('../../../native/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(res, file) {
  res.setHeader(
    'Cache-Control',
    NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the web build. Any path that names no file is one of the app's own screens. */
export function webAppRouter() {
  const router = express.Router();
  if (!existsSync(BUILD)) return router;
  const options = { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } };
  const serve = staticFiles(BUILD, options);
  router.use(serve);
  router.get('/{*screen}', (req, res, next) => {
    if (path.extname(req.path)) return next();
    req.url = '/index.html';
    return serve(req, res, next);
  });
  return router;
}
