import pg from 'pg';

// PostgreSQL may keep one plan for a named statement, which is safe only where no value could call for another.
// A plan that suits the usual petition would read all 100,000 supports of the largest.
const READ_BY_ID = /^select .* where ("\w+"\.)?"id" (=|in) [$\d, ()]+$/s;
const INSERT_ONE = /^insert into "\w+" \([^)]+\) values \([^)]+\)(?!,)/;
// Each costs memory in every connection for as long as that lives.
const MOST_NAMED = 300;

const names = new Map();

function nameOf(text) {
  if (!names.has(text) && names.size < MOST_NAMED && (READ_BY_ID.test(text) || INSERT_ONE.test(text)))
    names.set(text, `kept${names.size}`);
  return names.get(text);
}

/** Names inserts, and reads of rows by their ids, so that PostgreSQL keeps them parsed and planned. That is most of their cost. */
export class NamingClient extends pg.Client {
  query(text, values, callback) {
    const name = !callback && nameOf(text);
    return name ? super.query({ name, text, values }) : super.query(text, values, callback);
  }
}
