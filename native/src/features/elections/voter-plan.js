import { MOST_AREAS } from '@election-platform/contract/guides';
import { setPreferences, usePreferences } from '@/lib/preferences';
import { currentUserId, onUserChange, useSession } from '@/lib/session';
import { forgetKept } from './use-kept-call';

// What a voter chose on this device: constituencies, and each election's district, station and ticks. The server keeps none of it.
const BLANK = { ownerId: null, areas: [], districts: {}, stations: {}, ticked: {} };

/** Phones are shared, and a station says where someone lives. Gives the function that stops it. */
export const forgetPlanOnSignOut = () =>
  onUserChange((_userId, formerId) => {
    if (!formerId) return;
    setPreferences({ voterPlan: BLANK });
    forgetKept('getElectionDay');
    forgetKept('getMyStation');
  });

const visibleTo = (plan, userId) => ([null, userId].includes(plan?.ownerId) ? { ...BLANK, ...plan } : BLANK);

function change(update) {
  const plan = visibleTo(usePreferences.getState().voterPlan, currentUserId());
  setPreferences({ voterPlan: { ...plan, ...update(plan), ownerId: currentUserId() } });
}

export const chooseArea = ({ id, setId }) =>
  change(({ areas }) => ({ areas: [{ id, setId }, ...areas.filter((area) => area.setId !== setId)] }));

export function chooseDistrict(election, { code, constituencyId, areaId }) {
  chooseArea({ id: areaId, setId: election.setId });
  change(({ districts }) => ({ districts: { ...districts, [election.id]: { code, constituencyId } } }));
}

export const chooseStation = (electionId, station) =>
  change(({ stations }) => ({ stations: { ...stations, [electionId]: station } }));

export const setTicked = (electionId, items) =>
  change(({ ticked }) => ({ ticked: { ...ticked, [electionId]: items } }));

/** The plan, with `areaIds`: the account's constituencies, which are `accountAreaIds`, and then the device's. */
export function useVoterPlan() {
  const { user } = useSession();
  const stored = usePreferences((preferences) => preferences.voterPlan);
  const { areas, districts, stations, ticked } = visibleTo(stored, user?.id ?? null);
  const accountAreaIds = [
    user?.constituencyId,
    ...(user?.otherConstituencies ?? []).map(({ id }) => id),
  ].filter(Boolean);
  const areaIds = [...new Set([...accountAreaIds, ...areas.map(({ id }) => id)])].slice(0, MOST_AREAS);
  return { areaIds, accountAreaIds, districts, stations, ticked };
}
