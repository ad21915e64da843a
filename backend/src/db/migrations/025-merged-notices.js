import { counter } from '../schema.js';

export function up({ addColumns }) {
  return addColumns('notifications', { earlierCount: counter });
}
