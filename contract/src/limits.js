const MB = 1024 * 1024;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  jsonBytes: 256 * 1024,
  mediaBytes: 20 * MB,
  mediaPixels: 100_000_000,
  heicPixels: 51_000_000,
  photosPerItem: 4,
  importBytes: 100 * MB,
  importRows: 1_000_000,
  pageItems: 100,
};
