import { groupBy, isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';
import { mediaUrlOf } from '../media/attachments.js';

const BY_TIME = ['roleRequests.createdAt', 'roleRequests.id'];

function requests(q) {
  return q
    .selectFrom('roleRequests')
    .innerJoin('users', 'users.id', 'roleRequests.userId')
    .leftJoin('areas', 'areas.id', 'roleRequests.areaId')
    .leftJoin('profiles', 'profiles.id', 'roleRequests.profileId')
    .selectAll('roleRequests')
    .select([
      'users.name as userName',
      'email',
      'phone',
      'areas.name as constituencyName',
      'profiles.name as profileName',
    ]);
}

async function present(q, rows) {
  const ids = rows.map(({ id }) => id);
  const media = await q
    .selectFrom('media')
    .select(['id', 'subjectId', 'contentType'])
    .where('subjectId', 'in', ids)
    .orderBy('position')
    .execute();
  const proofs = groupBy(media, 'subjectId');
  const urlsOf = (files) => files.map(({ id }) => mediaUrlOf(id));
  return rows.map(({ areaId, email, phone, createdAt, ...request }) => {
    const files = proofs.get(request.id) ?? [];
    return {
      ...request,
      userContact: email ?? phone,
      constituencyId: areaId,
      docUrls: urlsOf(files),
      pdfUrls: urlsOf(files.filter(({ contentType }) => contentType === 'application/pdf')),
      createdAt: isoTime(createdAt),
    };
  });
}

export async function viewOfRequest(q, requestId) {
  const [view] = await present(q, [
    found(await requests(q).where('roleRequests.id', '=', requestId).executeTakeFirst()),
  ]);
  return view;
}

export const getRoleRequest = ({ db }, _admin, { requestId }) => viewOfRequest(db.read, requestId);

export function listMyRoleRequests({ db }, user, page) {
  const mine = requests(db.read).where('roleRequests.userId', '=', user.id);
  return pageOf(mine, page, { by: BY_TIME }, (rows) => present(db.read, rows));
}

export function listRoleRequests({ db }, _admin, { status, ...page }) {
  const order = { by: BY_TIME, direction: status === 'pending' ? 'asc' : 'desc' };
  return pageOf(requests(db.read).where('status', '=', status), page, order, (rows) =>
    present(db.read, rows),
  );
}
