import { key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  // Private to one candidate's office. A row with an `action` is a draft.
  await table(
    'inboxNotes',
    {
      id: key,
      profileId: partOf('profiles'),
      complaintId: partOf('complaints'),
      authorId: partOf('users'),
      text,
      action: nullable(text),
      assignedMemberId: looseReference('teamMembers'),
      duplicateOfId: nullable(text),
      createdAt: time,
    },
    { indexes: [['complaintId', 'profileId'], ['profileId'], ['authorId'], ['assignedMemberId']] },
  );
  await table(
    'savedReplies',
    { id: key, profileId: partOf('profiles'), title: text, text, createdAt: time },
    { unique: [['profileId', 'title']] },
  );
}
