import { topologyOf } from './topology.js';

// Drawn after an import, so that no visitor waits for it.
export const jobs = { drawOverview: { run: (ctx, { electionId }) => topologyOf(ctx, electionId) } };
