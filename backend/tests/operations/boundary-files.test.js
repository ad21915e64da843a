// Needs ogr2ogr (GDAL) and zip, which write the files as an authority's mapping program would.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { bbox } from '@turf/bbox';
import { topology } from 'topojson-server';
import { boundariesFile, electionOffice, square } from '../support/imports.js';
import { scratchFolder } from '../support/processes.js';

const office = electionOffice();
const scratch = await scratchFolder();
after(scratch.remove);

const TEN_METRES = 1e-4;
// The first has a hole, which the second fills.
const WARDS = boundariesFile(
  [{ code: 'W1', name: 'Ynys Môn' }, [...square(-2.4, 53.4, 0.1), ...square(-2.37, 53.43, 0.02)]],
  [{ code: 'W2', name: 'Łąka' }, square(-2.37, 53.43, 0.02)],
);
const source = path.join(scratch.path, 'wards.geojson');
writeFileSync(source, WARDS);
let folders = 0;

/** A folder of files. Each method changes it and gives it back, until `read` or `zipped`. */
function converted(...first) {
  const cwd = path.join(scratch.path, String(folders++));
  mkdirSync(cwd);
  const at = (name) => path.join(cwd, name);
  const step =
    (change) =>
    (...args) => (change(...args), folder);
  const folder = {
    add: step((name, ...options) =>
      execFileSync('ogr2ogr', [...options, name, source], { cwd, stdio: 'pipe' }),
    ),
    without: step((name) => rmSync(at(name))),
    resized: step((name, bytes) => truncateSync(at(name), bytes)),
    read: (name) => readFileSync(at(name)),
    zipped: () => execFileSync('zip', ['-qr', '-', '.'], { cwd }),
  };
  return folder.add(...first);
}
const onNationalGrid = () => converted('wards.shp', '-t_srs', 'EPSG:27700', '-lco', 'ENCODING=UTF-8');
const inCodePage = () => converted('wards.shp', '-lco', 'ENCODING=CP1250');

const FILES = {
  'a shapefile on the British National Grid': () => onNationalGrid().zipped(),
  'a shapefile in UTM': () =>
    converted('wards.shp', '-t_srs', 'EPSG:32630', '-lco', 'ENCODING=UTF-8').zipped(),
  'a shapefile that names its code page': () => inCodePage().zipped(),
  'KML with a byte-order mark': () => `\ufeff${converted('wards.kml', '-f', 'KML').read('wards.kml')}`,
  KMZ: () => converted('wards.kmz', '-f', 'LIBKML').read('wards.kmz'),
  TopoJSON: () => JSON.stringify(topology({ wards: JSON.parse(WARDS) }, 1e5)),
};
for (const [kind, make] of Object.entries(FILES)) {
  test(`${kind} gives the same boundaries as its GeoJSON`, async () => {
    const { visitor } = office.server;
    const election = await office.election();
    assert.equal((await election.load('constituencies', make())).imported, 2);
    for (const { properties, geometry } of JSON.parse(WARDS).features) {
      const { id, name } = await election.constituency(properties.code);
      const drawn = bbox(await visitor.getBoundary({ constituencyId: id }));
      assert.equal(name, properties.name);
      bbox(geometry).forEach((edge, side) =>
        assert.ok(Math.abs(edge - drawn[side]) < TEN_METRES, `${drawn}`),
      );
    }
    const codeAt = async (lat, lng) =>
      (await visitor.locateConstituency({ electionId: election.id, lat, lng })).constituency.code;
    assert.deepEqual([await codeAt(53.41, -2.39), await codeAt(53.44, -2.36)], ['W1', 'W2']);
  });
}

test('a shapefile that does not name its code page is read in the one that a person chooses', async () => {
  const election = await office.election();
  const file = inCodePage().without('wards.cpg').zipped();
  const { body } = await election.attempt('constituencies', file);
  const { encoding } = body.encodings.find(({ sample }) => sample.includes('Łąka'));
  await election.load('constituencies', file, { encoding });
  assert.equal((await election.constituency('W2')).name, 'Łąka');
});

test('one layer of several can be chosen', async () => {
  const file = onNationalGrid().add('centre.shp', '-where', "code='W2'", '-lco', 'ENCODING=UTF-8').zipped();
  const election = await office.election();
  const { imported, warnings } = await election.load('constituencies', file, { only: { Layer: 'centre' } });
  assert.equal(imported, 1);
  assert.match(warnings[0], /several layers: (wards, centre|centre, wards)/);
});

test('a boundary file that cannot be used is refused with its cause', async () => {
  const election = await office.election();
  const cases = [
    [onNationalGrid().without('wards.prj').zipped(), /without wards\.prj/],
    [onNationalGrid().without('wards.dbf').zipped(), /without wards\.dbf/],
    [onNationalGrid().without('wards.shp').zipped(), /holds no shapefile/],
    [onNationalGrid().read('wards.shp'), /Choose a \.zip/],
    [onNationalGrid().resized('wards.shp', 350).zipped(), /not a complete/],
    [
      onNationalGrid()
        .resized('wards.shp', 101 * 2 ** 20)
        .zipped(),
      /limit of 100 MB/,
    ],
    [converted('wards.kml', '-f', 'KML').resized('wards.kml', 900).read('wards.kml'), /not a complete/],
    [converted('wards.ods').read('wards.ods'), /save it as \.xlsx or CSV/],
  ];
  for (const [file, cause] of cases)
    assert.match((await election.attempt('constituencies', file)).body.error.message, cause);
});
