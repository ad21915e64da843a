export { listAreas } from '../services/areas/areas.js';
