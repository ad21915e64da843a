import { samplePhoto } from './fixtures.js';

export const report = (sender, teamId, fields) =>
  sender.createReport({ teamId, type: 'status', text: 'All is calm', ...fields });

export const emergency = (sender, teamId, fields) =>
  report(sender, teamId, { type: 'emergency', text: 'Help at the school gate', ...fields });

/** The ids of a reader's whole feed. */
export async function feedOf(reader, teamId, filters) {
  const ids = [];
  let cursor = null;
  do {
    const page = await reader.listTeamReports({ teamId, cursor, limit: 100, ...filters });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

/** The kinds of a person's notifications about a subject. */
export async function noticesAbout(person, subjectId) {
  const { items } = await person.listNotifications({ limit: 100 });
  return items.filter((item) => item.subjectId === subjectId).map(({ kind }) => kind);
}

export async function attachPhoto(sender, reportId) {
  const { url } = await sender.uploadMedia({ purpose: 'report', file: await samplePhoto() });
  await sender.addReportPhotos({ reportId, photoUrls: [url] });
  return { url, mediaId: url.split('/').pop() };
}
