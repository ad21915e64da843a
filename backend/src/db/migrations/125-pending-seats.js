import { looseReference } from '../schema.js';

export async function up({ addColumns, index }) {
  // Whose allowance a seat counts against while it is pending. The owner and managers need none.
  await addColumns('teamMembers', { invitedById: looseReference('users') });
  await index('teamMembers', ['invitedById', 'teamId'], { where: '"invitedById" is not null' });
}
