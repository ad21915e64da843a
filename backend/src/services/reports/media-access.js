import { findReport } from './readers.js';

export const mediaAccess = {
  report: ({ db }, user, media) => user && findReport(db.read, user, media.subjectId),
};
