import { sql } from 'kysely';
import { counter, flag, key, nullable, partOf, text, time } from '../schema.js';

const passing = { passedTo: nullable(text), reference: nullable(text) };

async function fairClosing({ db, index, addColumns }) {
  // While a candidate's word that it is fixed awaits an answer: since when, and their profile.
  await addColumns('complaints', { claimedAt: nullable(time), claimedBy: nullable(text) });
  await index('complaints', ['claimedAt'], { where: '"claimedAt" is not null' });
  await addColumns('responses', { ...passing, taskDoneAt: nullable(time), credited: flag });
  await addColumns('inboxNotes', passing);

  await sql`update responses set "taskDoneAt" = coalesce(
      (select max("createdAt") from "taskEvents" where "taskId" = responses."taskId" and kind = 'done'), "createdAt")
    where "taskStatus" = 'done'`.execute(db);
  const resolved = sql`select 1 from complaints where id = responses."complaintId" and status = 'resolved'`;
  await sql`update responses set credited = 1 where "taskStatus" = 'done' and exists (${resolved})`.execute(
    db,
  );
  await sql`update responses set credited = 1
    where action = 'resolve' and exists (${resolved} and "closedBy" = responses."profileId")
    and not exists (select 1 from responses as work where work."complaintId" = responses."complaintId" and work."taskStatus" = 'done')`.execute(
    db,
  );
}

async function trustedSupport({ db, table, addColumns }) {
  await addColumns('complaints', { confirmedCount: counter, newAccountCount: counter, voidedCount: counter });
  // `isNew`: the account was under a day old when it gave the support.
  await addColumns('supports', { isConfirmed: flag, isNew: flag });
  await sql`update supports set "isNew" = 1
    where "createdAt" < (select users."createdAt" + 86400000 from users where id = supports."userId")`.execute(
    db,
  );
  await sql`update complaints
    set "newAccountCount" = (select count(*) from supports where "complaintId" = complaints.id and "isNew" = 1)
    where "supportCount" > 0`.execute(db);

  const complaintId = partOf('complaints');
  await table(
    'waitingSupports',
    { userId: partOf('users'), complaintId, createdAt: time },
    { primaryKey: ['complaintId', 'userId'], indexes: [['userId']] },
  );
  await table(
    'testimonies',
    {
      id: key,
      complaintId,
      authorId: partOf('users'),
      hideName: flag,
      text,
      hiddenAt: nullable(time),
      hiddenReason: nullable(text),
      createdAt: time,
    },
    { unique: [['authorId', 'complaintId']], indexes: [['complaintId', 'createdAt', 'id']] },
  );
  await table(
    'supportBursts',
    {
      id: key,
      complaintId,
      isNew: flag,
      startsAt: time,
      endsAt: time,
      size: counter,
      confirmedCount: counter,
      residentCount: counter,
      status: text,
      note: nullable(text),
      decidedAt: nullable(time),
    },
    { indexes: [['complaintId'], ['status', 'startsAt', 'id']] },
  );
}

async function fairModeration({ db, index, dropIndex, addColumns }) {
  await addColumns('moderationCases', { appeal: nullable(text) });
  // An account has one suspension under its name, and one for each nameless item, so that none betrays another.
  await dropIndex('suspensions', ['userId']);
  await index('suspensions', ['userId']);
  // One row used to stand for both. The audit log tells which accounts were also suspended by name.
  await sql`update suspensions set "unsignedId" = null where exists (select 1 from "auditEntries"
    where "subjectId" = suspensions."userId" and action = 'account.suspend' and "createdAt" >= suspensions."createdAt")`.execute(
    db,
  );
  await sql`update users set "suspendedAt" = null
    where id in (select "userId" from suspensions where "unsignedId" is not null)`.execute(db);
}

export async function up(schema) {
  await fairClosing(schema);
  await trustedSupport(schema);
  await fairModeration(schema);
}
