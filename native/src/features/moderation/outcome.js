/** What to say once a decision named `name` is made. It claims a notice only if one went out. */
export const outcomeText = (t, name, { outcome }) =>
  ['gone', 'noAuthor'].includes(outcome) ? t(`moderation:outcomes.${outcome}`) : t(`moderation:${name}.done`);
