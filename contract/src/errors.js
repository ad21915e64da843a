import { features } from './features.js';

/** Every error's status and the key of its words, by code. */
export const errors = {};

for (const [feature, definitions] of Object.entries(features)) {
  for (const [code, status] of Object.entries(definitions.errors ?? {})) {
    if (errors[code]) throw new Error(`Two errors are named ${code}`);
    errors[code] = { status, key: `${feature}:errors.${code}` };
  }
}

const BOUNDS = {
  too_small: { string: 'too_short', array: 'too_few_items', other: 'too_low' },
  too_big: { string: 'too_long', array: 'too_many_items', other: 'too_high' },
};
const FORMATS = { date: 'bad_date', datetime: 'bad_time', url: 'bad_url' };
const TYPES = { number: 'not_a_number', int: 'not_a_whole_number' };

function codeOf(issue) {
  // A schema names its own problem by giving a code as the message.
  if (Object.hasOwn(errors, issue.message ?? '')) return issue.message;
  if (issue.code !== 'custom' && (issue.input == null || issue.input === '')) return 'required';
  if (BOUNDS[issue.code]) return BOUNDS[issue.code][issue.origin] ?? BOUNDS[issue.code].other;
  if (issue.code === 'invalid_value') return 'not_a_choice';
  return FORMATS[issue.format] ?? TYPES[issue.expected] ?? 'wrong_value';
}

/**
 * Checks a value against a schema. Gives `{ data }`, or `{ problems }` with the first problem of each field,
 * as `{ code, values }` or put into words by `describe(code, values)`.
 */
export function validate(schema, value, describe = (code, values) => ({ code, values })) {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return { data: result.data };
  const problems = {};
  for (const issue of result.error.issues) {
    const { minimum, maximum, values, params } = issue;
    const field = issue.path.join('.') || 'body';
    problems[field] ??= describe(codeOf(issue), { minimum, maximum, choices: values?.join(', '), ...params });
  }
  return { problems };
}
