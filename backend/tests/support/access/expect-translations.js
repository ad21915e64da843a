import { onNew } from './makers.js';
import { ADMIN } from './readers.js';

const ofTitle =
  (more) =>
  async (...scene) => {
    const input = await onNew('election', { language: 'fr', ...more })(...scene);
    return { ...input, subjectId: input.electionId };
  };

export const expected = {
  getTranslations: [ADMIN],
  saveTranslation: [ADMIN, ofTitle({ title: 'Élection' })],
  removeTranslation: [ADMIN, ofTitle()],
  setOriginalLanguage: [ADMIN, onNew('election', { language: 'fr' })],
  downloadNames: [ADMIN, { script: 'arabic' }],
  importNames: [ADMIN, { script: 'arabic', file: 'Name,Spelling\nNowhere,کہیں\n' }],
};
