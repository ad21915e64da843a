#!/usr/bin/env node
import { Command } from 'commander';
import { UpgradeError } from './db/migrate.js';
import { modulesIn } from './platform/modules.js';
import { Refusal, UsageError } from './platform/refusal.js';

const program = new Command('election-platform').description(
  'Run and look after an election platform server',
);
for (const { addCommand } of await modulesIn('commands')) addCommand?.(program);

try {
  await program.parseAsync();
} catch (error) {
  const explained =
    error.syscall || [Refusal, UsageError, UpgradeError].some((kind) => error instanceof kind);
  if (!explained) throw error;
  const fields = Object.entries(error.fields ?? {}).map(([field, problem]) => `${field}: ${problem}`);
  console.error(fields.length ? fields.join('\n') : error.message || error.code);
  process.exit(1);
}
