import { VOTER_FILE_FIELDS } from '@election-platform/contract/voters';
import { csvFile, everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { openList, openOwnList } from './access.js';
import { BY_NAME, votersOf } from './queries.js';
import { ofArea, viewOfVoter, withViewColumns } from './views.js';

// Headed as the importer's fields are, so that the file can be imported again.
const EXPORTED = [...Object.keys(VOTER_FILE_FIELDS), 'contactStatus', 'tags'];

export async function listVoters({ db }, user, input) {
  const list = await openList(db.read, user, input.ownerId);
  const { ownerId, ownerIds, access } = list;
  const mayReadFar = input.q || input.tag || input.contactStatus || access === 'part';
  const query = withViewColumns(votersOf(mayReadFar ? db.aside : db.read, list, input));
  const lists = await db.read
    .selectFrom('users')
    .select(['id as ownerId', 'name'])
    .where('id', 'in', ownerIds)
    .execute();
  return {
    ...(await pageOf(query, input, BY_NAME, (rows) => rows.map(viewOfVoter))),
    ownerId,
    access,
    lists,
  };
}

export async function exportVoters({ db }, user, input) {
  const list = await openOwnList(db.read, user, input.ownerId);
  const query = votersOf(db.aside, list, input)
    .selectAll('voters')
    .select(ofArea('code', 'constituencyCode'));
  const present = (rows) => rows.map((row) => ({ ...row, tags: JSON.parse(row.tags).join(', ') }));
  return csvFile(
    'voters.csv',
    EXPORTED,
    everyItem((paging) => pageOf(query, paging, BY_NAME, present)),
  );
}
