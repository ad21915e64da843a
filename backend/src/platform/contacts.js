import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { latinDigits } from '@election-platform/contract/text';
import { refuse } from './refusal.js';

// A spreadsheet's number cell drops the plus. Shorter numbers are too easily national ones.
const LOST_ITS_PLUS = /^[1-9](\D*\d){10,}$/;

/** A number in E.164, however it was typed, or null if it cannot be one. */
export function readPhone({ defaultCountry }, typed) {
  const parse = (text) => parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  // A phone's contacts copy a number between invisible direction marks.
  const text = latinDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\(\s*(\+|00)/, '$1(');
  const [dialled, afterZeros] = [parse(text), parse(text.replace(/^00/, '+'))];
  // "009 1…" is Nigeria's way out to America, and "0091…" most countries' way to India.
  const readings = /^00\d[\s-]/.test(text) ? [dialled, afterZeros] : [afterZeros, dialled];
  const withPlus = LOST_ITS_PLUS.test(text) ? parse(`+${text}`) : undefined;
  const number =
    [...readings, withPlus].find((each) => each?.isValid()) ?? (afterZeros?.isPossible() ? afterZeros : null);
  return number?.number ?? null;
}

/** The stored form of an input's `email` and `phone`. */
export function readContact(config, { email, phone }) {
  return {
    email: email ?? null,
    phone: phone ? (readPhone(config, phone) ?? refuse('bad_phone', { field: 'phone' })) : null,
  };
}
