/** What a person can switch pushes off for. */
export const TOPICS = [
  'petitions',
  'tasks',
  'reports',
  'team',
  'alerts',
  'dates',
  'surveys',
  'gigs',
  'account',
];

const kind = (topic, path, text, events = {}) => ({ topic, path, text, events });

/**
 * Every kind of notification: its toggle, the screen that it opens, and its English words. The words are also the
 * push, which a locked screen shows to anyone, so they have no gaps for names or places.
 * In a path, `:id` is the subject and any other parameter comes from the notice's `detail`.
 * `detail.event` chooses narrower words from `events`.
 */
export const NOTICE_KINDS = {
  'petition.updated': kind('petitions', '/complaints/:id', 'A complaint that you follow has changed', {
    petition: 'A complaint has become a petition',
    acknowledge: 'A representative acknowledged a petition',
    assign: 'A representative put someone to work on it',
    respond: 'A representative responded',
    resolve: 'A complaint was marked resolved',
    reject: 'A petition was rejected',
    reopen: 'A complaint was reopened',
    update: 'The author of a complaint posted an update',
  }),
  // Set by the phone itself, so it never reaches the feed.
  'keyDate.due': kind('dates', '/vote/dates?electionId=:electionId', 'A key date is tomorrow'),
  'petition.filed': kind('petitions', '/complaints/:id', 'A new complaint was filed in your constituency'),
  'petition.handled': kind('petitions', '/complaints/:id', 'Your office has worked on a complaint', {
    draft: 'An aide drafted an action for you to send',
    workDone: 'The work that you assigned is done. Is it resolved?',
  }),
  'content.moderated': kind('account', '/moderation', 'A moderator made a decision about your account', {
    hide: 'A moderator hid something that you posted',
    restore: 'A moderator restored something that you posted',
    suspend: 'Your account was suspended',
    lift: 'Your suspension has ended',
  }),
  'task.assigned': kind('tasks', '/tasks/:id', 'You have a new task', {
    inherited: 'A task has passed to you',
  }),
  'task.updated': kind('tasks', '/tasks/:id', 'A task has changed', {
    done: 'A task is done',
    blocked: 'A task is blocked',
    reopened: 'A task was reopened',
  }),
  'task.commented': kind('tasks', '/tasks/:id', 'A task has a new comment'),
  'task.overdue': kind('tasks', '/tasks/:id', 'A task is overdue'),
  'report.created': kind('reports', '/reports/:id', 'You have a new report', {
    emergency: 'Emergency: someone needs help now',
  }),
  'report.escalated': kind('reports', '/reports/:id', 'A report was escalated to you'),
  'report.commented': kind('reports', '/reports/:id', 'A report has a new comment'),
  'report.taken': kind('reports', '/reports/:id', 'Someone is handling the emergency'),
  'team.updated': kind('team', '/teams/:id', 'Your team has changed', { moved: 'You have a new lead' }),
  'team.removed': kind('team', '/teams', 'You are no longer in a team'),
  'alert.sent': kind('alerts', '/alerts/:id', 'You have a new campaign message', {
    official: 'You have a new official alert',
  }),
  'survey.published': kind('surveys', '/surveys/:id', 'A new survey is open to you'),
  'gig.applied': kind('gigs', '/gigs/:id', 'Someone applied for your gig'),
  'gig.accepted': kind('gigs', '/gigs/:id', 'You were accepted for a gig'),
  'gig.declined': kind('gigs', '/gigs/:id', 'Your application for a gig was declined'),
  'role.decided': kind('account', '/role-request', 'Your role request has an answer'),
};

const UNKNOWN = kind('account', '/alerts', 'Something has changed');

/** A notice's topic, screen and words, with the key that translates them. An older app may meet a newer kind. */
export function describeNotice({ kind: name, subjectId, detail = {}, urgent }) {
  const { topic, path, text, events } = NOTICE_KINDS[name] ?? UNKNOWN;
  const event = urgent && events.emergency ? 'emergency' : detail.event;
  const values = { ...detail, id: subjectId };
  return {
    topic,
    path: path.replace(/:(\w+)/g, (_, param) => encodeURIComponent(values[param])),
    text: events[event] ?? text,
    textKey: `${name}.${events[event] ? event : 'default'}`,
  };
}
