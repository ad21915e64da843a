import { calls } from '@election-platform/contract/calls';
import { parseInput, UsageError } from '../platform/refusal.js';
import { createAccount } from '../services/accounts/registration.js';
import { withContext } from './with-context.js';

async function askPassword() {
  if (!process.stdin.isTTY) throw new UsageError('Set ADMIN_PASSWORD, or run this in a terminal.');
  const { default: prompt } = await import('@inquirer/password');
  return prompt({ message: 'Password:', mask: true });
}

export function addCommand(program) {
  program
    .command('admin')
    .description('look after administrators')
    .command('create')
    .description('make an administrator; the password comes from a prompt or ADMIN_PASSWORD')
    .requiredOption('--email <address>')
    .requiredOption('--name <name>')
    .action(async ({ email, name }) => {
      const password = process.env.ADMIN_PASSWORD ?? (await askPassword());
      const input = parseInput(calls.register.input, { email, name, password, acceptTerms: true });
      await withContext((ctx) => createAccount(ctx, input, ['admin']));
      console.log(`${input.email} is now an administrator.`);
    });
}
