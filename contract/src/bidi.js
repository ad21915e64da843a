// Hebrew, Arabic, Syriac, Thaana and N'Ko.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const BEFORE_THE_FIRST_LETTER = /^(\u2068[^\u2069]*\u2069|[\0-@[-`{-\u00bf\u2000-\u2bff\ud800-\udfff])*/;
// Marks beside a link would be taken for part of it.
const NEEDS_NO_MARKS = /^(https?:\S+|\d*)$/;

/** The first letter decides, as in the Unicode bidirectional algorithm, which passes over isolated text. */
export const startsRightToLeft = (text) =>
  RIGHT_TO_LEFT.test(text.charAt(BEFORE_THE_FIRST_LETTER.exec(text)[0].length));

/** Keeps a name or a phone number in its own order inside a sentence that may run the other way. */
export function isolated(value, sentenceDirection) {
  const mayClash = sentenceDirection === 'rtl' || RIGHT_TO_LEFT.test(value);
  return mayClash && !NEEDS_NO_MARKS.test(value) ? `\u2068${value}\u2069` : value;
}
