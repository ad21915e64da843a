import { flag, nullable, partOf, text } from '../schema.js';

export async function up({ table, index, addColumns }) {
  // The language of the original. An election without one is taken to be in the operator's default.
  await addColumns('elections', { language: nullable(text) });
  await addColumns('alerts', { language: nullable(text) });
  // `wording` and `translatedFrom` hold the fields as JSON.
  await table(
    'translations',
    {
      subjectId: text,
      language: text,
      electionId: nullable(partOf('elections')),
      alertId: nullable(partOf('alerts')),
      byModel: flag,
      wording: text,
      translatedFrom: text,
    },
    { unique: [['language', 'subjectId']], indexes: [['electionId'], ['alertId']] },
  );
  // A spelling belongs to a name, not to a record, so it outlasts imports and serves every election.
  await table(
    'spellings',
    { script: text, original: text, foldedOriginal: text, spelling: text, foldedSpelling: text },
    { primaryKey: ['original', 'script'], indexes: [['foldedOriginal'], ['script']] },
  );
  await index('districtRows', ['sortName', 'electionId']);
}
