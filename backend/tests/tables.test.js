import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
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
  for await (const chunk of readTable(path.join(folder, 'table'), { fields, ...options }))
    records.push(...chunk);
  return records;
}

const SPELLINGS = {
  'a byte-order mark and semicolons': '\ufeffname;serialNo;votes\r\nZoë, the elder;007;1.200\r\n',
  'Windows-1252': iconv.encode('name,serialNo,votes\n"Zoë, the elder",007,"1,200"', 'windows-1252'),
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

test('a file in a code page says how it was read, since another page would spell its names wrongly', async () => {
  const file = 'name,serialNo\nAnn Lee,1\nPaweł Nowak,2';
  const [first] = await read(iconv.encode(file, 'windows-1250'));
  assert.match(first.warnings[0], /not UTF-8.*“Pawe. Nowak”.*save the file as “CSV UTF-8”/);
  assert.equal((await read(file))[0].warnings, undefined);
});

test('an accent on the last row of a long file is kept', async () => {
  const records = await read(`name,serialNo\n${'Ann Lee,1\n'.repeat(30_000)}Zoë,2`);
  assert.deepEqual([records.length, records.at(-1).values.name], [30_001, 'Zoë']);
});

test('a bad row lists all its problems under the number that a spreadsheet shows', async () => {
  const records = await read(
    'Title\nname,serialNo,votes\n"Two\nlines",1,5\n\n,2,many\nLee, Ann,3,4\n"Open,4,1\nLost,5,1',
  );
  assert.deepEqual(
    records.map(({ row, problems }) => [row, problems.length]),
    [
      [3, 0],
      [5, 2],
      [6, 1],
      [7, 1],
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
    [swollen, 'workbook_too_large'],
    [`{"features":[${'{},'.repeat(3_100_000)}`, 'too_many_rows'],
    [`name,serialNo\n${'a,1\n'.repeat(1_000_001)}`, 'too_many_rows'],
  ];
  for (const [content, code] of cases) await assert.rejects(read(content), { code });
});
