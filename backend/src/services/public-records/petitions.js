import { findRow, isoTime } from '../../db/rows.js';
import { everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';
import { findArea } from '../areas/areas.js';
import { daysToAnswer, publicRecordOf, receivedPetitions } from '../profiles/public-record.js';
import { withMethod } from './spreadsheet.js';

const COUNTS = ['supportCount', 'residentCount', 'confirmedCount', 'newAccountCount', 'voidedCount'];
const BEHIND = {
  received: (query) => query,
  answered: (query) => query.where('answeredAt', 'is not', null),
  resolved: (query) => query.where('credited', '=', 1),
};

function viewOfPetition(row) {
  const { id, title, status, supportCount } = row;
  const days = daysToAnswer(row);
  return {
    id,
    title,
    status,
    supportCount,
    promotedAt: isoTime(row.promotedAt),
    daysToAnswer: days && Math.round(days * 100) / 100,
    credited: Boolean(row.credited),
  };
}

async function openRecord(q, { profileId, constituencyId, figure }) {
  const { name } = found(await findRow(q, 'profiles', profileId));
  const areaId = constituencyId && found(await findArea(q, constituencyId)).id;
  const received = receivedPetitions(q, [profileId], areaId).select([
    'complaints.id',
    'title',
    'status',
    ...COUNTS,
  ]);
  const petitions = BEHIND[figure](q.selectFrom(received.as('received')).selectAll());
  const page = (paging, view) =>
    pageOf(petitions, paging, { by: ['promotedAt', 'id'] }, (rows) => rows.map(view));
  return { name, areaId, page };
}

export async function listRecordPetitions({ db: { read: q } }, _user, input) {
  const { name, areaId, page } = await openRecord(q, input);
  const recordOf = await publicRecordOf(q, [input.profileId], areaId);
  return { ...(await page(input, viewOfPetition)), name, record: recordOf(input.profileId) };
}

const COLUMNS = [
  'name',
  'title',
  'url',
  'status',
  ...COUNTS,
  'promotedAt',
  'linkedAt',
  'answeredAt',
  'daysToAnswer',
  'credited',
];

export async function exportRecordPetitions(ctx, _user, input, req) {
  const { page } = await openRecord(ctx.db.read, input);
  const asRow = (row) => ({
    ...row,
    ...viewOfPetition(row),
    url: `${ctx.config.publicUrl}/p/${row.id}`,
    linkedAt: isoTime(row.linkedAt),
    answeredAt: isoTime(row.answeredAt),
  });
  const rows = everyItem((paging) => page(paging, asRow));
  return withMethod(ctx, req, `petitions-${input.figure}.csv`, COLUMNS, rows);
}
