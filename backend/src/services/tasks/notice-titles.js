import { reaches } from '../teams/standing.js';
import { standingsFor } from './access.js';
import { tasksById } from './queries.js';

export const noticeTitles = {
  async task(q, user, ids) {
    const tasks = await tasksById(q, ids);
    const standings = await standingsFor(q, tasks, user);
    return tasks
      .filter((task) => standings.get(task.teamId) && reaches(standings.get(task.teamId), task))
      .map(({ id, title, teamName }) => ({ id, title, from: teamName }));
  },
};
