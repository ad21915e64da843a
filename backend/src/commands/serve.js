import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { startServer } from '../server.js';

export async function serve(ctx) {
  const server = await startServer(ctx);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.close().then(() => process.exit()));
  console.log(`Election platform is running at ${server.url}`);
}

export function addCommand(program) {
  program
    .command('serve')
    .description('serve the API, the socket and the web app')
    .action(async () => serve(await openContext(readConfig())));
}
