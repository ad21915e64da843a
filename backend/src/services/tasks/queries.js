/** Selects tasks with what their view and their rules need: names, and the `holderId` and `path` of their assignee. */
export function withPeople(tasks) {
  return tasks
    .innerJoin('teams', 'teams.id', 'tasks.teamId')
    .leftJoin('teamMembers as seat', 'seat.id', 'tasks.assigneeId')
    .innerJoin('users as owner', 'owner.id', 'teams.ownerId')
    .leftJoin('users as assigner', 'assigner.id', 'tasks.assignerId')
    .selectAll('tasks')
    .select(['teams.name as teamName', 'assigner.name as assignerName'])
    .select((eb) => [
      eb
        .selectFrom('complaints')
        .select('complaints.status')
        .whereRef('complaints.id', '=', 'tasks.complaintId')
        .as('complaintStatus'),
      eb
        .selectFrom('stations')
        .select('stations.name')
        .whereRef('stations.id', '=', 'tasks.stationId')
        .as('stationName'),
      eb.fn.coalesce('seat.name', 'owner.name').as('assigneeName'),
      eb.fn.coalesce('seat.path', eb.val('')).as('path'),
      eb
        .case()
        .when('seat.id', 'is', null)
        .then(eb.ref('owner.id'))
        .else(eb.ref('seat.userId'))
        .end()
        .as('holderId'),
    ]);
}

export const tasksById = (q, ids) => withPeople(q.selectFrom('tasks')).where('tasks.id', 'in', ids).execute();
