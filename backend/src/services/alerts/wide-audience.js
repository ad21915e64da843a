import { refuse } from '../../platform/refusal.js';
import { currentArea } from '../areas/areas.js';
import { electionRow } from '../elections/views.js';
import { representatives } from '../profiles/candidacies.js';

const NAMES_SHOWN = 3;

export const isWide = ({ targetKind }) => targetKind === 'election' || targetKind === 'constituencies';

async function chosenAreas(q, { targetIds }) {
  const byId = new Map();
  for (const targetId of targetIds) {
    const area = await currentArea(q, targetId, 'targetIds');
    byId.set(area.id, area);
  }
  const areas = [...byId.values()];
  const names = areas.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = areas.length - names.length;
  return {
    targetId: areas[0].id,
    targetName: names.join(', ') + (more ? ` +${more}` : ''),
    areaIds: [...byId.keys()],
    // A person has one area in each set, so only areas of different sets can share people.
    mayOverlap: areas.some(({ setId }) => setId !== areas[0].setId),
  };
}

async function electionAreas(q, { targetId }) {
  const { title } = await electionRow(q, targetId);
  const areaIds = q.selectFrom('constituencies').select('areaId').where('electionId', '=', targetId);
  return { targetId, targetName: title, areaIds };
}

/** An official alert's audience in several constituencies or a whole election. No one is in two of its `groups`. */
export async function wideAudience(q, user, target) {
  if (!user.roles.includes('admin')) refuse('alert_out_of_reach');
  const areasOf = target.targetKind === 'election' ? electionAreas : chosenAreas;
  const { areaIds, mayOverlap, ...named } = await areasOf(q, target);
  const standing = representatives(q).where('profiles.userId', '=', user.id).where('areaId', 'in', areaIds);
  if (await standing.executeTakeFirst()) refuse('alert_where_standing');

  const people = q.selectFrom('residences').where('areaId', 'in', areaIds).where('userId', '!=', user.id);
  const official = { ...named, official: true, leftToday: null };
  if (mayOverlap) {
    const userIds = (await people.select('userId').distinct().execute()).map(({ userId }) => userId);
    return { ...official, audienceSize: userIds.length, groups: [{ userIds }] };
  }
  const counts = await people
    .select((eb) => ['areaId', eb.fn.countAll().as('count')])
    .groupBy('areaId')
    .execute();
  return {
    ...official,
    audienceSize: counts.reduce((sum, { count }) => sum + count, 0),
    groups: counts.map(({ areaId }) => residentsOf(areaId, user)),
  };
}

/** An area's residents but for the sender, as `notifyMany` takes them. */
export const residentsOf = (areaId, sender) => ({
  table: 'residences',
  where: { areaId },
  except: [sender.id],
});
