import { kmlGen } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { firstPiece, wholeText } from './text.js';

const STYLING = /^(styleUrl|visibility|(stroke|fill|icon|label)(-.+)?|coordinateProperties)$/;

const dataOf = (properties) =>
  Object.fromEntries(
    Object.entries(properties)
      .filter(([name]) => name === 'label' || !STYLING.test(name))
      // A description in HTML comes wrapped in an object.
      .map(([name, value]) => [name, value?.value ?? value]),
  );

// The library also gives links to other files and pictures laid over the map, which it marks.
function* placemarksOf(document) {
  for (const feature of kmlGen(document)) if (!feature.properties['@geometry-type']) yield feature;
}

/** The placemarks of a KML file. `read()` gives its bytes. */
export async function kmlLayer(read, encoding, name) {
  const [, declared] = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(await firstPiece(read())) ?? [];
  const text = await wholeText(read, encoding ?? declared);
  const document = new DOMParser({ onError: onErrorStopParsing, locator: false }).parseFromString(
    text.trimStart(),
    'text/xml',
  );
  function* geometries() {
    for (const { geometry } of placemarksOf(document)) yield geometry;
  }
  const properties = Array.from(placemarksOf(document), (placemark) => dataOf(placemark.properties));
  return { name, properties, geometries: geometries() };
}
