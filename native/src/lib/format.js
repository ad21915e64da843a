import { dateFormatter } from '@election-platform/contract/election-rules';
import { DAY, HOUR, MINUTE } from '@election-platform/contract/limits';
import { currentLocale, i18n } from './i18n';

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };
const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };

const numberFormatter = (tag, style) => new Intl.NumberFormat(tag, style);
const formatters = new Map();

// On phones each new formatter is a call into the system, too slow for every row of a list.
function formatter(make, style) {
  // A formatter keeps the zone that the phone was in when it was made.
  const key = JSON.stringify([currentLocale(), style, new Date().getTimezoneOffset()]);
  if (!formatters.has(key)) formatters.set(key, make(currentLocale(), style));
  return formatters.get(key);
}

export const formatNumber = (value) => formatter(numberFormatter).format(value);

export const formatPercent = (share, digits = 1) =>
  formatter(numberFormatter, {
    style: 'percent',
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(share);

export const formatMoney = (amount, currency) =>
  formatter(numberFormatter, {
    style: 'currency',
    currency,
    currencyDisplay: 'code',
    maximumFractionDigits: 4,
  }).format(Number(amount));

function written(value, style) {
  const date = new Date(value);
  return Number.isNaN(date.getTime()) ? String(date) : formatter(dateFormatter, style).format(date);
}

/** A date without a time is that day everywhere, so it is never shifted into the phone's zone. */
export function formatDay(value, { long = false, timeZone } = {}) {
  const dateOnly = /^\d{4}-\d\d-\d\d$/.test(value);
  return written(value, { ...(long ? LONG_DATE : DATE), timeZone: dateOnly ? 'UTC' : timeZone });
}

export const formatTime = (value, { timeZone } = {}) => written(value, { ...TIME, timeZone });

export const formatDateTime = (value, { timeZone } = {}) => written(value, { ...DATE, ...TIME, timeZone });

/** Written with plural keys, since Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(value, now = Date.now()) {
  const age = now - new Date(value).getTime();
  if (age < MINUTE) return i18n.t('age.now');
  if (age < HOUR) return i18n.t('age.minutes', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('age.hours', { count: Math.floor(age / HOUR) });
  if (age < 30 * DAY) return i18n.t('age.days', { count: Math.floor(age / DAY) });
  return formatDay(value);
}
