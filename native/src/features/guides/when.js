import { formatDay, formatTime } from '@/lib/format';

export const whenOf = ({ date, time, endsAt }, { timeZone }) =>
  [formatDay(date, { long: true }), time && formatTime(endsAt, { timeZone })].filter(Boolean).join(' · ');
