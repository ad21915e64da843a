import { errors } from '@election-platform/contract/errors';
import i18next from 'i18next';

const NO_REPLY = 0;
// It passes once the app is updated, so the queue keeps whatever meets it.
const TOO_OLD = 426;

/** A refusal by the server or, with `offline` set, a request that got no reply. */
export class ApiError extends Error {
  constructor({ status = NO_REPLY, body, retryAfter } = {}) {
    const code = body?.error?.code ?? codeWithoutBody(status);
    super(body?.error?.message ?? code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = body?.error?.fields && fieldsInWords(body.error);
    this.values = body?.error?.values;
    this.body = body;
    this.offline = status === NO_REPLY;
    this.retryAfterMs = Number(retryAfter) * 1000 || 0;
    // A reply without our error body came from a proxy or a Wi-Fi portal, and says nothing about the request.
    this.temporary = !body?.error || [TOO_OLD, 429].includes(status) || status >= 500;
    if (code === 'refused_as_large') this.temporary = false;
  }
}

function codeWithoutBody(status) {
  if (status === NO_REPLY) return 'offline';
  return status === 413 ? 'refused_as_large' : 'unavailable';
}

const isKnown = (code) => Object.hasOwn(errors, code ?? '');

/** Puts an error's code, or a problem that the contract's `validate` found, into the reader's language. */
export const describeProblem = (code, values) => i18next.t(errors[code].key, { replace: values });

// A newer server's codes are shown in the English that comes with them.
const fieldsInWords = ({ fields, problems = {} }) =>
  Object.fromEntries(
    Object.entries(fields).map(([field, english]) => {
      const { code, values } = problems[field] ?? {};
      return [field, isKnown(code) ? describeProblem(code, values) : english];
    }),
  );

/** An error in the reader's language. Never the text of an exception. */
export function errorMessage(error) {
  const { code, values, message } = error ?? {};
  const words = isKnown(code) && describeProblem(code, values);
  // A refusal that an earlier release queued kept its English, but not the values in it.
  if (words) return words.includes('{{') ? message : words;
  return error?.body?.error?.message ?? i18next.t([`outbox:failure.${code}`, 'outbox:failure.unexpected']);
}
