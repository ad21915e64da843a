import fc from 'fast-check';

const ODD_TEXTS = [
  ...[
    '\0',
    'a\0b',
    '\ud800',
    'tail\udfff',
    '\uffff',
    '\u202e\u200d\u0301',
    '😀'.repeat(30),
    'ﷺ'.repeat(100),
    'İß',
  ],
  ...['', ' ', '%', '_', '\\', '\'"', '\r\n', '__proto__', 'constructor', '{{limit}}', 'x'.repeat(5000)],
  ...['1e999', '-0', '٣', '9'.repeat(400), '0000-01-01', '9999-12-31', '0000-01-01T00:00:00+23:59'],
  ...['9999-12-31T23:59:59-23:59', '00000000-0000-0000-0000-000000000000'],
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, -(2 ** 63), 1e308, 5e-324];
const WRONG_TYPES = [
  null,
  undefined,
  true,
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
  JSON.parse('{"__proto__":{}}'),
];

const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }),
);
const oddValue = fc.oneof(oddText, oddText, fc.constantFrom(...ODD_NUMBERS), fc.constantFrom(...WRONG_TYPES));

/** Cursors that decode, so that their odd keys reach a query. */
const oddCursor = fc
  .array(
    fc.oneof(
      oddText.filter(({ length }) => length < 200),
      fc.constantFrom(...ODD_NUMBERS),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url'));

const isBranch = (value) => value !== null && typeof value === 'object' && !Buffer.isBuffer(value);

/** The path of every value within a value, nested ones included. */
export function placesIn(value) {
  if (!isBranch(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((path) => [key, ...path]),
  ]);
}

/** What to do to the value at a place: `{ put }` replaces it, and `{ add }` lengthens a valid text. */
export function changesAt([field]) {
  const anyChange = fc.oneof(
    { weight: 4, arbitrary: fc.record({ put: oddValue }) },
    fc.record({ add: oddText }),
  );
  return field === 'cursor' ? fc.record({ put: fc.oneof(oddCursor, oddCursor, oddValue) }) : anyChange;
}

export function changed(value, [key, ...deeper], change) {
  if (key === undefined)
    return 'add' in change ? (typeof value === 'string' ? value : '') + change.add : change.put;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: changed(value[key], deeper, change),
  });
}

// Half a surrogate pair has no UTF-8, so it travels as the bytes that a careless client would send.
const escaped = (text) =>
  text.replace(/\p{Surrogate}|\P{Surrogate}+/gu, (part) =>
    /\p{Surrogate}/u.test(part) ? '%ED%A0%80' : encodeURIComponent(part),
  );
const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));

/** Sends input that the ordinary test client would tidy or refuse, and gives the status. */
export async function sendAsItIs(url, token, call, input) {
  const path = call.path.replace(/:(\w+)/g, (_, param) => escaped(asText(input[param])));
  const fields = Object.entries(input).filter(
    ([key, value]) => !call.params.includes(key) && value !== undefined,
  );
  const request = { method: call.method, headers: token ? { authorization: `Bearer ${token}` } : {} };
  let query = '';
  if (call.method === 'GET') {
    // A list becomes a repeated key, which a query parser turns back into a list.
    const pairs = fields.flatMap(([key, value]) =>
      (Array.isArray(value) ? [value, value] : [value]).map((one) => [key, one]),
    );
    query = `?${pairs.map(([key, value]) => `${key}=${escaped(asText(value))}`).join('&')}`;
  } else if (call.upload) {
    request.body = new FormData();
    for (const [key, value] of fields)
      request.body.append(
        key,
        key === 'file' ? new Blob([Buffer.isBuffer(value) ? value : asText(value)]) : asText(value),
      );
  } else request.body = JSON.stringify(Object.fromEntries(fields));
  const response = await fetch(`${url}/api${path}${query}`, request);
  await response.arrayBuffer();
  return response.status;
}
