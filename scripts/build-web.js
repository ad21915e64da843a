// Builds the web app into native/dist, unless that was made from these very sources.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { regroupChunks } from './web-chunks.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const native = path.join(root, 'native');
const dist = path.join(native, 'dist');
const staging = path.join(native, '.expo', 'web-build');
const STAMP = '.sources';
const SOURCES = [
  'package-lock.json',
  'scripts/build-web.js',
  'scripts/web-chunks.js',
  'scripts/web-loaders.js',
  'contract/src',
  'contract/locales',
  'native/src',
  'native/assets',
  'native/public',
  'native/global.css',
  'native/app.config.js',
  'native/babel.config.js',
  'native/metro.config.js',
  'native/tailwind.config.js',
];

function filesUnder(place) {
  if (!existsSync(place)) return [];
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}

function fingerprint() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(root, source)))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function exportWeb() {
  const expo = createRequire(path.join(native, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [expo, 'export', '-p', 'web', '--output-dir', staging], {
    cwd: native,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

const addressOf = (file) => `/${path.relative(staging, file).replaceAll(path.sep, '/')}`;
const built = (pattern) =>
  filesUnder(staging)
    .map(addressOf)
    .filter((address) => pattern.test(address));

function rewrite(name, change) {
  const file = path.join(staging, name);
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

const readPage = () => readFileSync(path.join(staging, 'index.html'), 'utf8');

function arrangeScripts() {
  const tags = /<script src="([^"]+)" defer><\/script>/g;
  const exported = [...readPage().matchAll(tags)].map(([, address]) => address);
  const { scripts, strings } = regroupChunks(staging, exported, built(/^\/_expo\/.*\.js$/));
  const arranged = scripts.map((address) => `<script src="${address}" defer></script>`).join('');
  rewrite('index.html', (html) => html.replace(tags, '').replace('</body>', `${arranged}</body>`));
  return strings;
}

function fillServiceWorker(version, strings) {
  const page = readPage();
  const files = built(/^\/(_expo|assets)\//);
  const core = files.filter((file) => page.includes(file) || /\/(Feather|inter-latin|logo)\./.test(file));
  const rest = files.filter((file) => !core.includes(file));
  // Fonts and languages are kept only once they have been used.
  const extras = [...rest.filter((file) => /\.(woff2|ttf)$/.test(file)), ...Object.values(strings)];
  const screens = rest.filter((file) => file.endsWith('.js') && !extras.includes(file));
  rewrite('sw.js', (code) =>
    code.replace('self.BUILD', JSON.stringify({ version, core, strings, screens, extras })),
  );
}

async function compress(address) {
  const file = path.join(staging, address);
  const bytes = readFileSync(file);
  // 11 takes twice as long to save another 2%.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

async function build() {
  const sources = fingerprint();
  const stamp = path.join(dist, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  console.log('Building the web app. The first build takes a minute or two.');
  exportWeb();
  fillServiceWorker(sources, arrangeScripts());
  await Promise.all(built(/\.(js|css|ttf)$/).map(compress));
  writeFileSync(path.join(staging, STAMP), sources);
  // The old build stays in place until the new one is whole.
  rmSync(dist, { recursive: true, force: true });
  renameSync(staging, dist);
}

if (!process.env.SKIP_WEB_BUILD) await build();
