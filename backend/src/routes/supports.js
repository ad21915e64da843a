export { addTestimony, listTestimonies, removeTestimony } from '../services/complaints/testimonies.js';
export { withdrawSupport } from '../services/complaints/withdrawal.js';
export * from '../services/moderation/bursts.js';
