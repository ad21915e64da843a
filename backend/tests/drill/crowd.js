import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { send } from '../support/client.js';
import { samplePhoto } from '../support/fixtures.js';
import { figureSenders } from './figures.js';

const PAUSE_MS = 100;
const GIVE_UP_MS = 600_000;
const WORTH_WAITING_FOR = ['too_many_requests', 'import_running'];

/**
 * People who file, support, report and count without a break, and who send each write again under the same id until
 * it is acknowledged, as the app's queue does. `acknowledged` lists those ids by kind.
 */
export async function startCrowd(urls, people) {
  const { area, teamId, workers, citizens } = people;
  const photo = await samplePhoto();
  const acknowledged = {
    complaints: [],
    supports: [],
    reports: [],
    emergencies: [],
    media: [],
    counts: [],
    typedResults: [],
    resultFiles: [],
  };
  const retries = {};
  let running = true;

  async function deliver(person, call, input) {
    for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await sleep(PAUSE_MS * 2)) {
      const url = urls[Math.floor(Math.random() * urls.length)];
      const { status, body } = await send(url, person.token, call, input).catch(() => ({
        status: 'no reply',
      }));
      if (status === 200) return sleep(PAUSE_MS, body);
      const code = body?.error?.code;
      if (status < 500 && !WORTH_WAITING_FOR.includes(code))
        throw Object.assign(new Error(`${call} was refused: ${JSON.stringify(body)}`), { code });
      retries[status] = (retries[status] ?? 0) + 1;
    }
    throw new Error(`${call} was never acknowledged`);
  }

  async function write(kind, person, call, { id = randomUUID(), ...input }) {
    const reply = await deliver(person, call, { id, ...input });
    acknowledged[kind].push(call === 'supportComplaint' ? `${input.complaintId} ${person.id}` : id);
    return reply;
  }

  async function citizenTurn(citizen, turn) {
    const photos =
      turn % 5 ? [] : [await write('media', citizen, 'uploadMedia', { purpose: 'complaint', file: photo })];
    const complaint = {
      title: `Broken pipe ${turn}`,
      body: 'It leaks.',
      category: 'water',
      constituencyId: area.id,
    };
    const { id: complaintId } = await write('complaints', citizen, 'createComplaint', {
      ...complaint,
      photoUrls: photos.map(({ url }) => url),
    });
    const neighbours = citizens.filter((other) => other !== citizen).slice(0, 3);
    await Promise.all(
      neighbours.map((neighbour) => write('supports', neighbour, 'supportComplaint', { complaintId })),
    );
    await deliver(citizen, 'listComplaints', { constituencyId: area.id });
  }

  function workerTurn(worker, turn) {
    const [kind, type] = turn % 10 ? ['reports', 'status'] : ['emergencies', 'emergency'];
    return write(kind, worker, 'createReport', { teamId, type, text: `Report ${turn}` });
  }

  async function keepBusy(person, takeTurn) {
    const restIfSpent = (error) =>
      error.code === 'too_many_today' ? sleep(PAUSE_MS * 10) : Promise.reject(error);
    for (let turn = 0; running; turn++) await takeTurn(person, turn).catch(restIfSpent);
  }

  const everyone = Promise.all([
    ...citizens.map((each) => keepBusy(each, citizenTurn)),
    ...workers.map((each) => keepBusy(each, workerTurn)),
    ...figureSenders({ write, deliver }, people).map((sender) => keepBusy(...sender)),
  ]);
  everyone.catch(() => (running = false));
  return {
    acknowledged,
    retries,
    total: () => Object.values(acknowledged).reduce((sum, ids) => sum + ids.length, 0),
    /** Lets every write in flight finish. */
    stop() {
      running = false;
      return everyone;
    },
  };
}
