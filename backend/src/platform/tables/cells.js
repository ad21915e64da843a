import { fold, latinDigits } from '@election-platform/contract/text';

const NO_VALUE = /^(n\/?a|#n\/a|null|none|nan|[-–—])$/i;
const GROUPED = /^-?[1-9]\d{0,2}([,.' ])(\d{2,3}\1)*\d{3}$/;
const CLOCK = /^(\d{1,2})(?:[:.h ]?(\d\d)(?::\d\d)?)? ?(?:([ap])\.? ?m\.?|h|hrs)?$/;
const YES = ['y', 'yes', 'true', '1', 'elected', ...['oui', 'sí', 'نعم', 'ہاں', 'हाँ', 'हां'].map(fold)];
const NO = ['n', 'no', 'false', '0', 'not elected', 'unelected', ...['non', 'لا', 'نہیں', 'नहीं'].map(fold)];

const twoDigits = (number) => String(number).padStart(2, '0');

/** A cell as a spreadsheet shows it. Workbooks and GeoJSON hold numbers, dates and yes/no as well as text. */
export function cellText(cell) {
  if (cell == null) return '';
  if (typeof cell === 'string') return cell.trim();
  if (!(cell instanceof Date)) return typeof cell === 'object' ? JSON.stringify(cell) : String(cell);
  if (Number.isNaN(cell.getTime())) return '';
  const [day, time] = new Date(Math.round(cell / 1000) * 1000).toISOString().split(/T|:\d\d\./);
  // A workbook keeps a time of day as that time on its calendar's first day.
  if (cell.getUTCFullYear() < 1905) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

const plainNumber = (text) =>
  latinDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s/g, ' ')
    .replace(/^['+]/, '')
    .replace('−', '-')
    .replace(/[’٬]/g, "'");

// R writes 100000 as 1e+05.
const isWholeWithExponent = (text) => /^\d(\.\d+)?e\+?\d+$/i.test(text) && Number.isSafeInteger(Number(text));

function withinBounds(value, { min = -Infinity, max = Infinity }) {
  if (value < min) return { problem: 'too_low', minimum: min };
  return value > max ? { problem: 'too_high', maximum: max } : { value };
}

const READERS = {
  text(text, { max = 200 }) {
    if (/[\0\p{Surrogate}]/u.test(text)) return { problem: 'unstorable_text' };
    const value = text.replace(/\s+/g, ' ').normalize();
    return value.length > max ? { problem: 'too_long', maximum: max } : { value };
  },
  integer(text, field, cell) {
    const typed = plainNumber(text);
    const isGrouped = typeof cell === 'string' && GROUPED.test(typed);
    const digits = isGrouped ? typed.replace(/[,.' ]/g, '') : typed.replace(/[.,]0+$/, '');
    if (/^-?\d{1,15}$/.test(digits) || isWholeWithExponent(digits))
      return withinBounds(Number(digits), field);
    const whole = typed.replace(/[.,]0{1,2}$/, '');
    return whole === typed ? { problem: 'not_a_whole_number' } : READERS.integer(whole, field, cell);
  },
  decimal(text, field) {
    const typed = plainNumber(text).replace(/[,٫]/, '.').replace(/ ?°$/, '');
    const isNumber = /^-?(\d+\.?\d*|\.\d+)(e[-+]?\d{1,2})?$/i.test(typed);
    return isNumber ? withinBounds(Number(typed), field) : { problem: 'not_a_number' };
  },
  yesNo(text) {
    const word = fold(text).replace(/[_-]/g, ' ');
    return YES.includes(word) || NO.includes(word)
      ? { value: YES.includes(word) }
      : { problem: 'not_yes_or_no' };
  },
  time(text) {
    const [, hours, minutes = '00', half] = CLOCK.exec(fold(text)) ?? [];
    const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
    const isReal = hours <= (half ? 12 : 24) && minutes < 60 && hour * 60 + Number(minutes) <= 24 * 60;
    return isReal ? { value: `${twoDigits(hour)}:${minutes}` } : { problem: 'not_a_clock_time' };
  },
};

/** Gives `{ value }`, null for a blank, or `{ problem }` with the code of an error and what fills its gaps. */
export function readCell(cell, field) {
  const { kind = 'text', required, mayBeBlank } = field;
  const text = cellText(cell);
  if (text && (['text', 'yesNo'].includes(kind) || !NO_VALUE.test(text)))
    return READERS[kind](text, field, cell);
  return required && !mayBeBlank ? { problem: 'required' } : { value: null };
}
