import { refuse } from '../refusal.js';

export const refuseFile = (code, values, extra) => refuse(code, { field: 'file', values, extra });
