import { repeatEmergency } from './emergencies.js';

export const jobs = { repeatEmergency: { run: repeatEmergency } };
