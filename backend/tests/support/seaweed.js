import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from './ports.js';
import { restartable, scratchFolder } from './processes.js';

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** SeaweedFS's S3 server on loopback, with one bucket. `env` points a server at it. */
export async function startSeaweed() {
  const folder = await scratchFolder();
  const identities = [
    {
      name: 'test',
      credentials: [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }],
      actions: ['Admin'],
    },
  ];
  await writeFile(path.join(folder.path, 's3.json'), JSON.stringify({ identities }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of ['port', 'port.grpc']) ports[`${part}.${name}`] = await freePort();
  }
  const flags = {
    dir: folder.path,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    's3.config': path.join(folder.path, 's3.json'),
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    ...ports,
  };
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });

  async function takesFiles() {
    const put = (name, body) =>
      client.fetch(`${endpoint}/${name}`, { method: 'PUT', body, signal: AbortSignal.timeout(5000) });
    await put('media');
    return (await put('media/ready', 'x'.repeat(4096))).ok;
  }

  const args = ['server', '-s3', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const weed = await restartable(process.env.WEED_PATH ?? 'weed', args, {}, takesFiles).start();
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'media',
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    },
    start: weed.start,
    stop: () => weed.stop('SIGKILL'),
    close: () => weed.stop('SIGKILL').then(folder.remove),
  };
}
