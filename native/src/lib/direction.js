// The first letter decides, as in the Unicode bidirectional algorithm: here Hebrew, Arabic, Syriac, Thaana or N'Ko.
const STARTS_RIGHT_TO_LEFT =
  /^[\0-@[-`{-\u00bf\u2000-\u2bff\ud800-\udfff]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The style that lays out a person's right-to-left text correctly, whatever the interface's language. */
export function directionStyle(text, className = '') {
  if (typeof text !== 'string' || !STARTS_RIGHT_TO_LEFT.test(text)) return undefined;
  return { writingDirection: 'rtl', textAlign: className.includes('text-center') ? 'center' : 'right' };
}
