import { reaches } from '../teams/membership.js';
import { membershipsFor } from './access.js';
import { tasksById } from './queries.js';

export const noticeTitles = {
  async task(q, user, ids) {
    const tasks = await tasksById(q, ids);
    const memberships = await membershipsFor(q, tasks, user);
    return tasks
      .filter((task) => memberships.get(task.teamId) && reaches(memberships.get(task.teamId), task))
      .map(({ id, title, teamName }) => ({ id, title, from: teamName }));
  },
};
