import { sql } from 'kysely';
import { withIsoTimes } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';

// An entry holds only its subject's id, so the name is looked up now, and is gone once the subject is.
const NAME_COLUMNS = {
  users: 'name',
  profiles: 'name',
  parties: 'name',
  complaints: 'title',
  elections: 'title',
  constituencies: 'name',
  newsSources: 'name',
};

const subjectName = sql`coalesce(${sql.join(
  Object.entries(NAME_COLUMNS).map(
    ([table, column]) =>
      sql`(select ${sql.ref(column)} from ${sql.table(table)} as named where named.id = "auditEntries"."subjectId")`,
  ),
)})`;

export function listAuditEntries({ db }, _admin, input) {
  const entries = db.read
    .selectFrom('auditEntries')
    .leftJoin('users', 'users.id', 'auditEntries.actorId')
    .selectAll('auditEntries')
    .select(['users.name as actorName', subjectName.as('subjectName')]);
  return pageOf(entries, input, { by: ['auditEntries.createdAt', 'auditEntries.id'] }, withIsoTimes);
}
