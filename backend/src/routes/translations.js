export { downloadNames } from '../services/translations/election-names.js';
export { importNames } from '../services/translations/import-names.js';
export {
  getTranslations,
  removeTranslation,
  saveTranslation,
  setOriginalLanguage,
} from '../services/translations/texts.js';
