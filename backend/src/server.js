import { once } from 'node:events';
import { createHttpServer } from './http/app.js';
import { attachSockets } from './http/sockets.js';
import { startJobs } from './platform/jobs.js';
import { checkFeatureModules, featureModules } from './platform/modules.js';
import { sweepUploadFolder } from './platform/uploads.js';

const DRAIN_MS = 10_000;

async function jobDefinitions() {
  return Object.assign({}, ...(await featureModules('jobs.js')).map((module) => module.jobs));
}

/** Serves the API, the socket and the web app, and runs jobs. Closing it closes the context's database. */
export async function startServer(ctx) {
  const { config } = ctx;
  await checkFeatureModules();
  await sweepUploadFolder(config, { isStarting: true });
  const jobs = await startJobs(ctx, await jobDefinitions());
  const server = createHttpServer(ctx);
  const closeSockets = attachSockets(ctx, server);
  await once(server.listen({ port: config.port, host: config.host, backlog: 4096 }), 'listening');
  const stopIndexing = ctx.wordQueue.start();
  const url = `http://${config.host.includes(':') ? `[${config.host}]` : config.host}:${server.address().port}`;
  config.publicUrl ??= url;

  async function close() {
    ctx.draining = true;
    closeSockets();
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await Promise.all([once(server.close(), 'close'), jobs.stop(), stopIndexing()]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await ctx.db.close();
  }

  return { url, jobs, close };
}
