import { DAY, HOUR, MINUTE } from '@election-platform/contract/limits';
import { i18n, locale } from './i18n';

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };
const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };

const numbers = new Intl.NumberFormat(locale);

export const formatNumber = (value) => numbers.format(value);

export const formatPercent = (share, digits = 1) =>
  share.toLocaleString(locale, {
    style: 'percent',
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });

export const formatMoney = (amount, currency) =>
  Number(amount).toLocaleString(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'code',
    maximumFractionDigits: 4,
  });

/** A date without a time is that day everywhere, so it is never shifted into the phone's zone. */
export function formatDay(value, { long = false, timeZone } = {}) {
  const dateOnly = /^\d{4}-\d\d-\d\d$/.test(value);
  const style = long ? LONG_DATE : DATE;
  return new Date(value).toLocaleDateString(locale, { ...style, timeZone: dateOnly ? 'UTC' : timeZone });
}

export const formatTime = (value, { timeZone } = {}) =>
  new Date(value).toLocaleTimeString(locale, { ...TIME, timeZone });

export const formatDateTime = (value, { timeZone } = {}) =>
  new Date(value).toLocaleString(locale, { ...DATE, ...TIME, timeZone });

/** Written with plural keys, since Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(value, now = Date.now()) {
  const age = now - new Date(value).getTime();
  if (age < MINUTE) return i18n.t('age.now');
  if (age < HOUR) return i18n.t('age.minutes', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('age.hours', { count: Math.floor(age / HOUR) });
  if (age < 30 * DAY) return i18n.t('age.days', { count: Math.floor(age / DAY) });
  return formatDay(value);
}
