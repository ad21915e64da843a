import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Command } from 'commander';
import { errors } from '@election-platform/contract/errors';
import { Settings } from '../src/config.js';
import { modulesIn } from '../src/platform/modules.js';
import { document } from '../src/platform/open-api.js';
import { RETIRED_ERRORS, WIDENED_FIELDS } from './released/changes.js';
import { releasedInterface } from './support/released.js';

const released = releasedInterface();
const missingFrom = (kept = [], wanted = []) => wanted.filter((each) => !kept.includes(each));
const formsOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(formsOf) ??
  [schema.type].flat().map((type) => ({ ...schema, type }));

/** The places where what fits the schema `sent` may not fit `expected`. A reply may gain values, and has no bounds. */
function* misfits(sent, expected, isReply, at) {
  if (!sent || !expected) return yield at;
  for (const form of formsOf(sent)) {
    const alike = formsOf(expected).filter(({ type }) => !type || type === form.type);
    const outcomes = alike.map((other) => [...misfitsOfForm(form, other, isReply, at)]);
    yield* outcomes.sort((a, b) => a.length - b.length)[0] ?? [at];
  }
}

function isNarrower(now, before) {
  const tightens = ([key, limit]) =>
    (key.startsWith('max') && !(before[key] <= limit)) || (key.startsWith('min') && !(before[key] >= limit));
  return (
    Object.entries(now).some(tightens) || (now.enum && missingFrom(now.enum, before.enum ?? [null]).length)
  );
}

function* misfitsOfForm(sent, expected, isReply, at) {
  if (!isReply && isNarrower(expected, sent)) yield at;
  for (const name of missingFrom(sent.required, expected.required)) yield `${at}.${name}`;
  for (const name of Object.keys((isReply ? expected : sent).properties ?? {}))
    yield* misfits(sent.properties?.[name], expected.properties?.[name], isReply, `${at}.${name}`);
  if (expected.items) yield* misfits(sent.items, expected.items, isReply, at);
}

function schemasOf({ parameters = [], requestBody, responses }) {
  const byType = (content = {}) =>
    Object.fromEntries(
      Object.entries(content).map(([type, { schema = {} }]) => [type.split('/')[1], schema]),
    );
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  const required = parameters.filter((each) => each.required).map(({ name }) => name);
  return {
    input: { required, properties: { ...properties, ...byType(requestBody?.content) } },
    reply: { properties: byType(responses[200].content) },
  };
}

test('every released route takes its released input, and still has each field of its reply', () => {
  const { paths } = JSON.parse(document);
  const broken = [];
  for (const [path, methods] of Object.entries(released.openApi.paths)) {
    for (const [method, call] of Object.entries(methods)) {
      const today = paths[path]?.[method];
      assert.ok(today?.security.length <= call.security.length, `${method} ${path} is gone or closed`);
      const [before, now] = [call, today].map(schemasOf);
      broken.push(...misfits(before.input, now.input, false, call.operationId));
      broken.push(...misfits(now.reply, before.reply, true, call.operationId));
    }
  }
  assert.deepEqual(broken, WIDENED_FIELDS);
});

test('every released error keeps its code and status', () => {
  const changed = Object.keys(released.errors).filter(
    (code) => errors[code]?.status !== released.errors[code],
  );
  assert.deepEqual(changed, RETIRED_ERRORS);
});

test('every released setting, command and flag is still there, and no new flag is needed', async () => {
  assert.deepEqual(missingFrom(Object.keys(Settings.shape), released.settings), []);
  const program = new Command();
  for (const { addCommand } of await modulesIn('commands')) addCommand?.(program);
  for (const [words, flags] of Object.entries(released.commands)) {
    const { options } = words
      .split(' ')
      .reduce((parent, word) => parent.commands.find((each) => each.name() === word), program);
    const kept = options.filter((option) => flags.includes(option.flags) || option.mandatory);
    assert.deepEqual(kept.map((option) => option.flags).sort(), flags.toSorted(), words);
  }
});
