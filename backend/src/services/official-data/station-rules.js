import { metresBetween, positionFault } from '@election-platform/contract/geo';
import { plainSpelling } from '@election-platform/contract/text';

// What holds for a polling station, whether it comes from a file or is typed by hand.

// Stations often stand just over a border, and a published boundary may be simplified.
const FAR_METRES = 50_000;

export const BLANK_STATION = {
  code: null,
  name: null,
  address: null,
  lat: null,
  lng: null,
  booths: null,
  opens: null,
  closes: null,
  accessibility: null,
};
export const STATION_FIELDS = Object.keys(BLANK_STATION);

export const spotOf = ({ lat, lng }) => (lat == null ? '' : `${lat.toFixed(5)},${lng.toFixed(5)}`);

// Many countries number stations from 1 in each constituency. A station without a code is its name and place.
export function identityOf(station) {
  const { constituencyId, code, name, address } = station;
  return code
    ? `${constituencyId} ${code}`
    : `${constituencyId}\n${plainSpelling(name)}\n${spotOf(station) || plainSpelling(address ?? '')}`;
}

/** The position to store, or its `fault` as an error's code. `extent` is where the election is known to be. */
export function checkedPosition({ lat = null, lng = null }, extent) {
  // People write 0, 0 for a place that nobody has located.
  if (!lat && !lng) return { lat: null, lng: null };
  const fault = lat === null || lng === null ? 'half_a_position' : positionFault(lng, lat, extent);
  return fault ? { fault } : { lat, lng };
}

const within = (value, least, most) => Math.max(least, Math.min(most, value));

function isFarFrom({ west, south, east, north }, { lat, lng }) {
  const metresTo = (edge) => metresBetween({ lat, lng }, { lat: within(lat, south, north), lng: edge });
  // Across the 180th meridian, the nearer side is the other one.
  return [within(lng, west, east), west, east].every((edge) => metresTo(edge) > FAR_METRES);
}

/** What is likely to be a mistake but may be true, as keys under `stations:doubts`. `box` is around its constituency. */
export function doubtsAbout(station, box) {
  const { lat, opens, closes } = station;
  return [
    box && lat !== null && isFarFrom(box, station) && 'far',
    opens && closes && closes <= opens && 'hours',
  ].filter(Boolean);
}
