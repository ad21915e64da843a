import { LRUCache } from 'lru-cache';
import pg from 'pg';

const USES_BEFORE_NAMING = 20;
// Each costs memory in every connection for as long as that lives.
const MOST_NAMED = 300;

const uses = new LRUCache({ max: 1000 });
const names = new Map();

function nameOf(text) {
  if (names.has(text) || names.size >= MOST_NAMED) return names.get(text);
  uses.set(text, (uses.get(text) ?? 0) + 1);
  if (uses.get(text) >= USES_BEFORE_NAMING) names.set(text, `read${names.size}`);
  return names.get(text);
}

/** Names the reads that come often, so that PostgreSQL keeps them parsed and planned. That is most of their cost. */
export class NamingClient extends pg.Client {
  query(text, values, callback) {
    const name = !callback && /^(select|with) /.test(text) && nameOf(text);
    return name ? super.query({ name, text, values }) : super.query(text, values, callback);
  }
}
