import { filedComplaint, gatherSupport, WATER_MAIN } from './complaints.js';

/**
 * An area with a complaint and two rival candidates, `miriam` and `stefan`. `file(fields)` adds a complaint and
 * gives its `ref`, and `promote(ref)` has the same 50 neighbours support one.
 */
export async function contestedSeat(server, { holdsOffice = false } = {}) {
  const seat = await filedComplaint(server);
  const { area, author } = seat;
  let neighbours;

  async function file(fields) {
    const { id } = await author.createComplaint({ ...WATER_MAIN, constituencyId: area.id, ...fields });
    return { complaintId: id };
  }

  async function promote(ref) {
    if (neighbours) await Promise.all(neighbours.map((neighbour) => neighbour.supportComplaint(ref)));
    else neighbours = await gatherSupport(server, ref, 50, { area });
    return ref;
  }

  const miriam = await server.candidate({ area, name: 'Miriam Okafell', holdsOffice });
  const stefan = await server.candidate({ area, name: 'Stefan Adeyar' });
  return { ...seat, miriam, stefan, file, promote };
}

export const act = (client, ref, action, fields) =>
  client.respondToPetition({ ...ref, action, text: `Words to ${action}`, ...fields });

export async function finishOnlyTask(worker) {
  const [{ id: taskId }] = (await worker.listTasks()).items;
  for (const status of ['doing', 'done']) await worker.moveTask({ taskId, status });
}
