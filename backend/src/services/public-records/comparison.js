import { RECORD_COUNTS } from '@election-platform/contract/public-records';
import { isoTime } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { findArea } from '../areas/areas.js';
import { publicRecordOf } from '../profiles/public-record.js';
import { withMethod } from './spreadsheet.js';

export async function compareRecords({ db: { read: q } }, _user, { constituencyId }) {
  const area = found(await findArea(q, constituencyId));
  const rows = await q
    .selectFrom('candidacies')
    .innerJoin('profiles', 'profiles.id', 'candidacies.profileId')
    .leftJoin('parties', 'parties.id', 'profiles.partyId')
    .select(['profileId', 'profiles.name', 'parties.name as partyName', 'holdsOffice'])
    .select(['candidacies.createdAt as linkedAt', 'profiles.userId', 'verified'])
    .where('areaId', '=', area.id)
    .orderBy('profiles.sortName')
    .orderBy('profileId')
    .execute();
  const recordOf = await publicRecordOf(
    q,
    rows.map(({ profileId }) => profileId),
    area.id,
  );
  return {
    constituencyName: area.name,
    items: rows.map(({ userId, verified, ...row }) => ({
      ...row,
      holdsOffice: Boolean(row.holdsOffice),
      linkedAt: isoTime(row.linkedAt),
      record: userId && verified ? recordOf(row.profileId) : null,
    })),
  };
}

const COLUMNS = [
  'constituencyName',
  'name',
  'partyName',
  'holdsOffice',
  'hasAccount',
  'linkedAt',
  ...RECORD_COUNTS,
  'medianDaysToAnswer',
];

export async function exportRecords(ctx, user, input, req) {
  const { constituencyName, items } = await compareRecords(ctx, user, input);
  const rows = items.map(({ record, ...item }) => ({
    constituencyName,
    ...item,
    ...record,
    hasAccount: Boolean(record),
  }));
  return withMethod(ctx, req, 'petition-records.csv', COLUMNS, rows);
}
