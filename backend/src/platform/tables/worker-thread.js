import { parentPort } from 'node:worker_threads';
import { Refusal } from '../refusal.js';

let running;

async function step({ start, stop }) {
  if (start) running = (await import(start.module))[start.name](start.input);
  return stop ? running.return() : running.next();
}

parentPort.on('message', async (message) => {
  try {
    parentPort.postMessage(await step(message));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, problems, values } = error;
    parentPort.postMessage({ refusal: { code, problems, values } });
  }
});
