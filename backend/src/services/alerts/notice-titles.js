import { alertsOpenTo } from './reading.js';

export const noticeTitles = {
  async alert(q, user, ids) {
    const alerts = await alertsOpenTo(q, user)
      .where('alerts.id', 'in', ids)
      .where('alerts.hiddenAt', 'is', null)
      .execute();
    return alerts.map(({ id, text, official, senderName }) => ({
      id,
      title: text,
      from: official ? null : senderName,
    }));
  },
};
