import { sheetsAgree } from '@election-platform/contract/count-rules';
import { changeRow, insertRow } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { found, refuse } from '../../platform/refusal.js';
import { refuseStale } from '../../platform/versions.js';
import { notify } from '../notifications/notify.js';
import { noticeAbout } from '../polling/announce.js';
import { requireStation } from '../polling/directory.js';
import { isWithin } from '../polling/visits.js';
import { bareBallotsAt } from './ballots.js';
import { isLive, reconcile } from './reconcile.js';
import { findCount } from './records.js';
import { placeOfCount } from './send.js';
import { countsOfRace, settleRace } from './settle.js';

/** A lead decides on counts from under them. Where counts differ, or once did, they must be above every sender. */
export function mayDecide(membership, count, ofStation) {
  if (membership.manages) return true;
  const ofRace = ofStation.filter((other) => other.constituencyId === count.constituencyId);
  const isContested = (other) => other.isDisputed || other.standing === 'notChosen';
  const isOpposed = (other) =>
    other.booth === count.booth
      ? !sheetsAgree(other, count)
      : !(other.booth && count.booth) && [other, count].some(isContested);
  const opposed = ofRace.filter((other) => (isLive(other) || isContested(other)) && isOpposed(other));
  return [count, ...opposed].every(
    (each) => isWithin(membership, each) && each.memberId !== membership.member.id,
  );
}

/** The new standing of each count that a decision touches, by id. */
function effectsOf(action, count, ofRace, boothCount) {
  if (action === 'setAside') return new Map([[count.id, 'setAside']]);
  const ofSheet = ofRace.filter((other) => other === count || (isLive(other) && other.booth === count.booth));
  const agreeing = ofSheet.filter((other) => sheetsAgree(other, count));
  if (action === 'question') return new Map(agreeing.map(({ id }) => [id, 'questioned']));

  const effects = new Map(
    ofSheet.map((other) => [other.id, agreeing.includes(other) ? 'accepted' : 'notChosen']),
  );
  // What still disputes it is the other way of counting: the booths against the whole station, or the reverse.
  const { disputed } = reconcile(
    ofRace.map((other) => ({ ...other, standing: effects.get(other.id) ?? other.standing })),
    boothCount,
  );
  if (count.isDisputed && agreeing.length === ofSheet.length) {
    for (const other of disputed) if (!other.booth !== !count.booth) effects.set(other.id, 'notChosen');
  }
  return effects;
}

export async function decideCount(ctx, user, { id: clientId, countId, action, reason = null, version }) {
  const { db } = ctx;
  const stored = found(await findCount(db.read, countId));
  const station = await requireStation(ctx, stored.stationId);
  const ballots = await bareBallotsAt(db.read, station.constituencyId);
  await db.write((tx) =>
    once(tx, user, clientId, 'count.decide', async (id) => {
      const place = { ...(await placeOfCount(tx, user, stored)), station };
      const ofRace = await countsOfRace(tx, place.work, stored.constituencyId);
      const count = ofRace.find((each) => each.id === countId);
      if (!mayDecide(place.membership, count, ofRace)) refuse('not_above_senders');
      if (count.standing === 'replaced') refuse('count_replaced');
      refuseStale(version, String(place.work.revision));
      const effects = effectsOf(action, count, ofRace, station.booths);
      const turnedDown = ofRace.filter((each) => effects.has(each.id) && effects.get(each.id) !== 'accepted');
      if (turnedDown.length && !reason) refuse('decision_needs_reason', { field: 'reason' });

      await insertRow(tx, 'countDecisions', {
        id,
        countId,
        actorId: user.id,
        action,
        reason,
        createdAt: tx.now,
      });
      for (const [each, standing] of effects) await changeRow(tx, 'counts', each, { standing, note: reason });
      await settleRace(tx, place, count.constituencyId, ballots);
      const senders = turnedDown
        .map(({ memberUserId }) => memberUserId)
        .filter((userId) => userId !== user.id);
      await notify(tx, senders, noticeAbout(place, 'posting.questioned'));
    }),
  );
}
