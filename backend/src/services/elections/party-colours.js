// Lent to parties without a colour of their own. The first seven stay apart with colour blindness.
const SPARE_COLOURS = `#0072b2 #e69f00 #009e73 #cc79a7 #56b4e9 #d55e00 #b8a800 #7a5cc7 #8c564b #17a2a8
  #c2185b #6b8e23 #3949ab #f28e82 #a64ac9 #7cc46b #b07d3c #4f7f8f #a83232 #b39ddb`.split(/\s+/);
const GOLDEN_ANGLE = 137.508;

export const NO_PARTY_COLOUR = '#8a938e';

/** Each turn of the golden angle lands in the widest gap that is left on the colour wheel. */
function furtherColour(index) {
  const hue = (index * GOLDEN_ANGLE * Math.PI) / 180;
  const middle = 110 + (index % 3) * 25;
  const channel = (turn) => Math.round(middle + 75 * Math.cos(hue - (turn * 2 * Math.PI) / 3)).toString(16);
  return `#${[0, 1, 2].map(channel).join('')}`;
}

/** A colour of its own for each of these parties, by id. The first get the clearest. */
export function lendColours(parties) {
  const spare = SPARE_COLOURS.filter((colour) => !parties.some((party) => party.colour === colour));
  return new Map(
    parties.map(({ id, colour }, index) => [
      id,
      id ? (colour ?? spare.shift() ?? furtherColour(index)) : NO_PARTY_COLOUR,
    ]),
  );
}
