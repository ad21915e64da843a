export { commentOnTask, deleteTask, moveTask, reopenTask, updateTask } from '../services/tasks/changes.js';
export { assignTasks } from '../services/tasks/create.js';
export { exportTasks, getTask, listTaskEvents, listTasks, listTeamTasks } from '../services/tasks/lists.js';
