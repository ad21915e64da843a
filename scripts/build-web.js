// Builds the web app into native/dist, unless that was made from these very sources.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const native = path.join(root, 'native');
const dist = path.join(native, 'dist');
const staging = path.join(native, '.expo', 'web-build');
const STAMP = '.sources';
const SOURCES = [
  'package-lock.json',
  'contract/src',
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

function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }));
}

function fillServiceWorker(version) {
  const worker = path.join(staging, 'sw.js');
  const files = filesUnder(staging)
    .filter((file) => file !== worker && /\.(html|js|css|ttf|png)$/.test(file))
    .map((file) => `/${path.relative(staging, file).replaceAll(path.sep, '/')}`);
  writeFileSync(
    worker,
    readFileSync(worker, 'utf8').replace('self.BUILD', JSON.stringify({ version, files })),
  );
}

function build() {
  const sources = fingerprint();
  const stamp = path.join(dist, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  console.log('Building the web app. The first build takes a minute or two.');
  exportWeb();
  fillServiceWorker(sources);
  filesUnder(staging)
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .forEach(compress);
  writeFileSync(path.join(staging, STAMP), sources);
  // The old build stays in place until the new one is whole.
  rmSync(dist, { recursive: true, force: true });
  renameSync(staging, dist);
}

if (!process.env.SKIP_WEB_BUILD) build();
