import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import writeWorkbook from 'write-excel-file/node';
import { readCell } from '../src/platform/tables/cells.js';
import { readTable } from '../src/platform/tables/read-table.js';

const folder = await mkdtemp(path.join(tmpdir(), 'election-tables-'));
after(() => rm(folder, { recursive: true }));

const fields = {
  name: { required: true, headers: ['full name'] },
  serialNo: { required: true },
  votes: { kind: 'integer', min: 0 },
};
const ZOE = { name: 'Zoë, the elder', serialNo: '007', votes: 1200 };
const workbook = (rows) => writeWorkbook(rows).toBuffer();

async function read(content, options) {
  await writeFile(path.join(folder, 'table'), content);
  const records = [];
  for await (const chunk of readTable(path.join(folder, 'table'), { fields, tablesOnly: false, ...options }))
    records.push(...chunk);
  return records;
}

const SPELLINGS = {
  'a byte-order mark and semicolons': '\ufeffname;serialNo;votes\r\nZoë, the elder;007;1.200\r\n',
  'UTF-16 and tabs': iconv.encode('name\tserialNo\tvotes\nZoë, the elder\t007\t1 200', 'utf16'),
  'titles, blank rows and other headers':
    'Voters, 2030\n\nVOTES|Serial No.| Full name \n||\n١٢٠٠|007|Zoë, the elder\n\n',
  'a workbook': await workbook([
    ['Voters'],
    [],
    ['Name', 'Serial no', 'Votes'],
    ['Zoë, the elder', '007', 1200],
  ]),
  GeoJSON: JSON.stringify({ type: 'FeatureCollection', features: [{ properties: ZOE }] }),
};
for (const [spelling, content] of Object.entries(SPELLINGS)) {
  test(`a file with ${spelling} is read as the clean one is`, async () => {
    assert.deepEqual(
      (await read(content)).map(({ values, problems }) => [values, problems]),
      [[ZOE, []]],
    );
  });
}

const namesIn = async (...file) => (await read(...file)).map(({ values }) => values.name);

test('a file in a code page is refused with a name under each likely page, then read in the one chosen', async () => {
  const lists = {
    'windows-1252': ['Zoë O’Neil'],
    'windows-1250': ['Zoë', ...Array(20_000).fill('Ann Lee'), 'Łukasz Wróbel'],
    'windows-1251': ['Иван Петров'],
    'windows-1256': ['محمد علي'],
    gb18030: ['王小明'],
  };
  for (const [encoding, names] of Object.entries(lists)) {
    const file = iconv.encode(`name,serialNo\n${names.map((name) => `${name},1\n`).join('')}`, encoding);
    const { code, extra } = await read(file).catch((refusal) => refusal);
    assert.equal(code, 'not_unicode');
    const chosen = extra.encodings.slice(0, 4).find(({ sample }) => sample.includes(names.at(-1)));
    assert.deepEqual(await namesIn(file, { encoding: chosen.encoding }), names);
  }
});

test('a stated code page never garbles a Unicode file, and an unknown one is refused', async () => {
  assert.deepEqual(await namesIn('name,serialNo\nZoë,1', { encoding: 'windows-1250' }), ['Zoë']);
  await assert.rejects(read('name,serialNo\nZoë,1', { encoding: 'runes' }), { code: 'unknown_encoding' });
});

test('a stray quote costs its own row and no other', async () => {
  const records = await read('name,serialNo,votes\nA,1,5\n"B,2,5\nC,3,5\nD,4,5\n"E, F",5,5\nG,6,5');
  assert.deepEqual(
    records.map(({ row, values, problems }) => `${row} ${values.name} ${problems.length}`),
    ['2 A 0', '3 B 1', '4 C 0', '5 D 0', '6 E, F 0', '7 G 0'],
  );
});

test('two stray quotes swallow no rows where rows leave out their last cells', async () => {
  const records = await read('name,serialNo,votes,notes\nA,1\n"B,2\nC,3\nD",4\nE,5,"7\nF,6\nG,7,8"');
  assert.deepEqual(
    records.map(({ values }) => values.serialNo),
    [...'1234567'],
  );
});

test('wherever quotes are strewn, each row is read or named', async () => {
  const strewn = fc.array(fc.array(fc.nat(20), { maxLength: 4 }), { minLength: 1, maxLength: 12 });
  const withQuote = (line, at) => `${line.slice(0, at)}"${line.slice(at)}`;
  const keepsEveryRow = async (quotes) => {
    const lines = quotes.map((places, row) => places.reduce(withQuote, `Ann Lee,${100 + row}, 25`));
    assert.deepEqual(
      (await read(['name,serialNo,votes', ...lines].join('\r\n'))).map(({ row }) => row),
      lines.map((_, row) => row + 2),
    );
  };
  await fc.assert(fc.asyncProperty(strewn, keepsEveryRow), { seed: 17, numRuns: 200 });
});

test('cells of several lines stay whole throughout a long file', async () => {
  const records = await read(`name,serialNo\r\n${'"Ann\r\n""Annie""\r\nLee",1\r\n'.repeat(9000)}`);
  assert.deepEqual([...new Set(records.map(({ values }) => values.name))], ['Ann "Annie" Lee']);
  assert.deepEqual([records.length, records.at(-1).row], [9000, 9001]);
});

test('columns and sheets that are not read are named before the first row', async () => {
  const opened = [];
  const onOpen = (table) => opened.push(table);
  await read('Shoe size,name,Year,serialNo,Notes\n9,Ann,2030,1,x', { only: { Year: 2030 }, onOpen });
  assert.deepEqual(opened[0].unreadColumns, ['Shoe size', 'Notes']);
  const data = [
    ['name', 'serialNo'],
    ['Ann', '1'],
  ];
  await read(
    await workbook([
      { sheet: 'North', data },
      { sheet: 'South', data },
    ]),
    { onOpen },
  );
  assert.deepEqual(opened[1].warnings, ['This sheet of the workbook is not read: South.']);
});

test('an accent on the last row of a long file is kept', async () => {
  const records = await read(`name,serialNo\n${'Ann Lee,1\n'.repeat(30_000)}Zoë,2`);
  assert.deepEqual([records.length, records.at(-1).values.name], [30_001, 'Zoë']);
});

test('a bad row lists all its problems under the number that a spreadsheet shows', async () => {
  const records = await read(
    'Title\nname,serialNo,votes\n"Two\nlines",1,5\n\n,2,many\nLee, Ann,3,4\n"Open,4,1\nKept,5,1',
  );
  assert.deepEqual(
    records.map(({ row, problems }) => [row, problems.length]),
    [
      [3, 0],
      [5, 2],
      [6, 1],
      [7, 1],
      [8, 0],
    ],
  );
  assert.deepEqual(records[1].problems, ['name: Fill this in.', 'votes “many”: Enter a whole number.']);
  assert.match(records[3].problems[0], /never closes/);
  assert.equal((await read(await workbook([[], ['name', 'serialNo'], [], ['Ann', null]])))[0].row, 4);
});

test('rows can be chosen, columns joined and values set', async () => {
  const options = {
    columns: { name: ['First', 'Last'] },
    set: { serialNo: 'X' },
    only: { Year: 2030 },
    except: { Last: 'Informal' },
  };
  const records = await read('First,Last,Year\nAnn,Lee,2030\n,Informal,2030\nBo,Ng,2026', options);
  assert.deepEqual(
    records.map(({ values }) => values),
    [{ name: 'Ann Lee', serialNo: 'X' }],
  );
});

test('numbers, times and yes or no are read as people type them', () => {
  const values = (kind, cells) =>
    cells.map((cell) => readCell(cell, { kind })).map(({ value, problem }) => (problem ? 'bad' : value));
  assert.deepEqual(
    values('integer', ['1,23,456', '12.0', '1e+05', '1,200.00', 'NA', '1.5', 1.234, '12,34']),
    [123456, 12, 100_000, 1200, null, 'bad', 'bad', 'bad'],
  );
  assert.deepEqual(values('decimal', ['−2,5', '53.4°', '1,2,3']), [-2.5, 53.4, 'bad']);
  assert.deepEqual(
    values('time', [
      '7am',
      '12 a.m.',
      '7.30 PM',
      '0730',
      '18:00:00',
      new Date('1899-12-30T06:59:59.999Z'),
      '25:00',
      'noonish',
    ]),
    ['07:00', '00:00', '19:30', '07:30', '18:00', '07:00', 'bad', 'bad'],
  );
  assert.deepEqual(values('yesNo', ['Y', 'NOT ELECTED', true, '', 'maybe']), [
    true,
    false,
    true,
    null,
    'bad',
  ]);
});

test('a file that cannot be used is refused with its cause', async () => {
  const packed = await workbook([
    ['name', 'serialNo'],
    ['Ann', '1'],
  ]);
  const swollen = Buffer.from(packed);
  // The unpacked size in the archive's first directory entry.
  swollen.writeUInt32LE(2 ** 30, swollen.indexOf('PK\x01\x02', 0, 'latin1') + 24);
  const cases = [
    ['', 'empty_file'],
    ['name,serialNo\n', 'empty_file'],
    ['name,number\nAnn,1', 'missing_column'],
    ['name,Name,serialNo\nAnn,Lee,1', 'repeated_column'],
    ['{"type":"FeatureCollection","features":[', 'not_geojson'],
    [packed.subarray(0, 300), 'unreadable_file'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'other_spreadsheet'],
    [','.repeat(3_000_000), 'row_too_long'],
    [`name,serialNo${',x'.repeat(20_000)}\nAnn,1`, 'too_many_columns'],
    [swollen, 'workbook_too_large'],
    [`{"features":[${'{},'.repeat(1_100_000)}`, 'too_many_rows'],
    [`name,serialNo\n${'a,1\n'.repeat(1_000_001)}`, 'too_many_rows'],
  ];
  for (const [content, code] of cases) await assert.rejects(read(content), { code });
});
