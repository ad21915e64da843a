import { inOneWrite } from '../../platform/jobs.js';
import { clearTeam } from './disbanding.js';

export const jobs = { clearTeam: { run: inOneWrite(clearTeam) } };
