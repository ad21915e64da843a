import { EVERYONE } from './readers.js';

export const expected = { getStationResults: [EVERYONE] };
