import { features } from './features.js';

/**
 * Every kind of notification: its toggle (`topic`) and the screen that it opens. In a `path`, `:id` is the subject and
 * any other parameter comes from the notice's `detail`.
 *
 * Its words are under `noticeKinds` in its feature's strings: `default`, and narrower ones that `detail.event` chooses.
 * They are also the push, which a locked screen shows to anyone, so they have no gaps for names or places.
 */
export const NOTICE_KINDS = Object.fromEntries(
  Object.entries(features).flatMap(([feature, { noticeKinds = {} }]) =>
    Object.entries(noticeKinds).map(([name, kind]) => [name, { ...kind, feature }]),
  ),
);

const UNKNOWN = { feature: 'notifications', topic: 'account', path: '/alerts' };

/** A notice's topic and screen, and the keys of its words, best first. An older app may meet a newer kind. */
export function describeNotice({ kind, subjectId, detail = {}, urgent }) {
  const { feature, topic, path } = NOTICE_KINDS[kind] ?? UNKNOWN;
  const events = [urgent && 'emergency', detail.event, 'default'].filter(Boolean);
  const values = { ...detail, id: subjectId };
  return {
    topic,
    path: path.replace(/:(\w+)/g, (_, param) => encodeURIComponent(values[param])),
    textKeys: [
      ...events.map((event) => `${feature}:noticeKinds.${kind}.${event}`),
      'notifications:unknownKind',
    ],
  };
}

/** Whether a kind opens its subject's own screen, which tells the whole story, so that the latest notice is enough. */
export const opensItsSubject = (kind) => NOTICE_KINDS[kind]?.path.match(/:\w+/g)?.join() === ':id';
