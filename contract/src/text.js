const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xe50, 0x1040, 0xff10];

/** Turns the digits of other scripts into 0–9, as people type numbers on their own keyboards. */
export function latinDigits(text) {
  return text.replace(/[^\0-\u065f]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero ? String(code - zero) : character;
  });
}

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and apostrophes. Indic vowel signs are
// marks too, but they spell the word, so they stay.
const IGNORED = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u0640'’‘ʼ`]/g;
const LOOKALIKES = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ', ي: 'ی', ك: 'ک' };

/** The form in which text is compared: no case, accents or apostrophes, and single spaces. */
export function fold(text) {
  return latinDigits(text.replace(/´/g, '').normalize('NFKD').toLowerCase())
    .replace(IGNORED, '')
    .replace(/[ßøłđæœıςيك]/g, (letter) => LOOKALIKES[letter])
    .replace(/\s+/g, ' ')
    .trim();
}
