import { samplePhoto } from './fixtures.js';

export const WATER_MAIN = {
  title: 'Burst water main on Mill Lane',
  body: 'Water has run down the road since Monday.',
  category: 'water',
};

/** A new area with an author and their complaint. `ref` is the input that names it in a call. */
export async function filedComplaint(server, fields = {}) {
  const area = await server.area();
  const author = await server.person({ area, name: 'Amara Lindo' });
  const complaint = await author.createComplaint({ ...WATER_MAIN, constituencyId: area.id, ...fields });
  return { area, author, complaint, ref: { complaintId: complaint.id } };
}

/** This many new people support a complaint at once. `options` are those of `server.person`. */
export async function gatherSupport(server, { complaintId }, count, options) {
  const people = await server.people(count, options);
  await Promise.all(people.map((person) => person.supportComplaint({ complaintId })));
  return people;
}

export async function uploadPhoto(client) {
  return (await client.uploadMedia({ purpose: 'complaint', file: await samplePhoto() })).url;
}
