import { MINUTE } from '@election-platform/contract/limits';

/** What this device's clock shows at that moment, as `2030-05-01T18:00`. */
export const localMinute = (date) =>
  new Date(date.getTime() - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);

export const localDay = (date) => localMinute(date).slice(0, 10);
