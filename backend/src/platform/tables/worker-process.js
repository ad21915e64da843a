import { writeFile } from 'node:fs/promises';
import { Refusal } from '../refusal.js';

let running;

async function step({ start, stop }) {
  if (start) running = (await import(start.module))[start.name](start.input);
  return stop ? running.return() : running.next();
}

function failureOf(error) {
  const { code, problems, values, extra, message, stack } = error;
  return error instanceof Refusal
    ? { refusal: { code, problems, values, extra } }
    : { fault: { code, message, stack } };
}

process.on('message', async (message) => {
  process.send({ ...(await step(message).catch(failureOf)), memory: process.memoryUsage.rss() });
});
process.on('disconnect', () => process.exit());
// A signal to the whole group must let the server finish its requests. This process ends when the server does.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

// When memory runs out, Linux ends the process with the highest score. Other systems have no such file.
await writeFile('/proc/self/oom_score_adj', '1000').catch(() => {});
