export { getMedia } from '../services/media/download.js';
export { uploadMedia } from '../services/media/upload.js';
