import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import { freePort } from './ports.js';
import { restartable, scratchFolder } from './processes.js';

/** The operators' manual's example in one language, so that what is tested is what they copy. */
export async function documentedExample(language) {
  const manual = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');
  return manual.split(`\`\`\`${language}\n`)[1].split('```')[0];
}

/** The documented nginx before a server, on loopback, with only its ports, paths and user changed. `url` has no TLS. */
export async function startNginx(serverUrl) {
  const folder = await scratchFolder();
  const file = (name) => path.join(folder.path, name);
  const request = 'req -x509 -newkey ed25519 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  const outputs = ['-keyout', file('key.pem'), '-out', file('fullchain.pem')];
  execFileSync('openssl', [...request.split(' '), ...outputs], { stdio: 'pipe' });

  const [securePort, port] = [await freePort(), await freePort()];
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${file(kind)};`,
  );
  const settings = (await documentedExample('nginx'))
    .replace('www-data', userInfo().username)
    .replace(/\/(etc\/ssl\/vote\.example\.org|var\/log\/nginx|run)\//g, `${folder.path}/`)
    .replace(/listen 443 ssl(.*);/, `listen 127.0.0.1:${securePort} ssl$1; listen 127.0.0.1:${port}$1;`)
    .replace('127.0.0.1:4000', new URL(serverUrl).host)
    .replace('http {', `http { ${temporary.join(' ')}`);
  await writeFile(file('nginx.conf'), settings);

  const url = `http://127.0.0.1:${port}`;
  const args = ['-c', file('nginx.conf'), '-e', 'stderr', '-g', 'daemon off;'];
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const nginx = await restartable('nginx', args, env, () => fetch(`${url}/api/health`)).start();
  return {
    url,
    secureUrl: `https://127.0.0.1:${securePort}`,
    certificate: await readFile(file('fullchain.pem')),
    close: () => nginx.stop().then(folder.remove),
  };
}
