import { kmlGen } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { firstPiece, wholeText } from './text.js';

const STYLING = /^(styleUrl|visibility|(stroke|fill|icon|label)(-.+)?|@geometry-type|coordinateProperties)$/;

const dataOf = (properties) =>
  Object.fromEntries(
    Object.entries(properties)
      .filter(([name]) => name === 'label' || !STYLING.test(name))
      // A description in HTML comes wrapped in an object.
      .map(([name, value]) => [name, value?.value ?? value]),
  );

/** The placemarks of a KML file. `read()` gives its bytes. */
export async function kmlLayer(read, encoding, name) {
  const [, declared] = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(await firstPiece(read())) ?? [];
  const text = await wholeText(read, encoding ?? declared);
  const document = new DOMParser({ onError: onErrorStopParsing, locator: false }).parseFromString(
    text.trimStart(),
    'text/xml',
  );
  function* geometries() {
    for (const { geometry } of kmlGen(document)) yield geometry;
  }
  const properties = Array.from(kmlGen(document), (placemark) => dataOf(placemark.properties));
  return { name, properties, geometries: geometries() };
}
