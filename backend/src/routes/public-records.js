export * from '../services/public-records/comparison.js';
export * from '../services/public-records/petitions.js';
