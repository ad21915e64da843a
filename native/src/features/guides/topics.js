export const TOPIC_GROUPS = {
  before: ['eligibility', 'registering', 'identification'],
  onTheDay: ['checklist', 'ballot', 'access', 'count'],
  otherWays: ['postal', 'proxy', 'early'],
  more: ['standing', 'complaints', 'contacts', 'glossary'],
};

export const TOPIC_ICONS = {
  eligibility: 'user-check',
  registering: 'edit-3',
  identification: 'credit-card',
  checklist: 'check-square',
  ballot: 'x-square',
  count: 'bar-chart-2',
  postal: 'mail',
  proxy: 'users',
  early: 'sunrise',
  access: 'heart',
  standing: 'award',
  complaints: 'alert-circle',
  contacts: 'phone',
  glossary: 'book',
};
