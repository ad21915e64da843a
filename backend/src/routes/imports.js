export { getImportProgress, importFile } from '../services/imports/import-file.js';
export { inspectImport } from '../services/imports/inspect.js';
