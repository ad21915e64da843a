import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { latinDigits } from '@election-platform/contract/text';
import { refuse } from './refusal.js';

/** A number in E.164, however it was typed, or null if it cannot be one. */
export function readPhone(config, typed) {
  const digits = latinDigits(typed).replace(/^00/, '+');
  const number = parsePhoneNumberFromString(digits, {
    defaultCountry: config.defaultCountry,
    extract: false,
  });
  return number?.isPossible() ? number.number : null;
}

/** The stored form of an input's `email` and `phone`. */
export function readContact(config, { email, phone }) {
  return {
    email: email ?? null,
    phone: phone ? (readPhone(config, phone) ?? refuse('bad_phone', { field: 'phone' })) : null,
  };
}
