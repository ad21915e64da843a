import { errors, validate } from '@election-platform/contract/errors';
import { errorText } from './words.js';

const inEnglish = (problems) =>
  Object.fromEntries(
    Object.entries(problems).map(([field, { code, values }]) => [field, errorText(code, values)]),
  );

/** A request that the rules turn down, named by a code of the contract's catalogue. */
export class Refusal extends Error {
  /**
   * `field` shows the message beside that input, `values` fills its gaps, and `extra` joins the reply.
   * `problems` gives several fields one each, as `{ code, values }`.
   */
  constructor(code, { field, problems, values, extra } = {}) {
    super(errorText(code, values));
    this.code = code;
    this.status = errors[code].status;
    this.problems = field ? { [field]: { code, values } } : problems;
    this.fields = this.problems && inEnglish(this.problems);
    this.values = values;
    this.extra = extra;
  }
}

/** A mistake in a command or setting, which is printed without a stack. */
export class UsageError extends Error {}

export function refuse(code, details) {
  throw new Refusal(code, details);
}

/** Takes what a rule of the contract gives: a code, or nothing. */
export function refuseIf(code, details) {
  if (code) refuse(code, details);
}

export const found = (row) => row ?? refuse('not_found');

export function parseInput(schema, value) {
  const { data, problems } = validate(schema, value);
  return problems ? refuse('invalid_input', { problems }) : data;
}
