import { integer, key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  const part = {
    electionId: partOf('elections'),
    topic: text,
    sourceName: nullable(text),
    sourceUrl: nullable(text),
    checkedOn: nullable(text),
  };
  await table('guideDrafts', { ...part, body: text, savedAt: time }, { primaryKey: ['electionId', 'topic'] });
  // A topic's highest `number` is what the public reads. A version without a body withdraws the part.
  await table(
    'guideVersions',
    {
      id: key,
      ...part,
      number: integer,
      body: nullable(text),
      authorId: looseReference('users'),
      publishedAt: time,
    },
    { unique: [['electionId', 'topic', 'number']], indexes: [['authorId']] },
  );
  // `date` and `time` are as clocks show them in the election's zone.
  await table(
    'keyDates',
    {
      id: key,
      electionId: partOf('elections'),
      title: text,
      note: nullable(text),
      date: text,
      time: nullable(text),
      updatedAt: time,
    },
    { indexes: [['electionId']] },
  );
}
