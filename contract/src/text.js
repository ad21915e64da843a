const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xe50, 0x1040, 0xff10];

/** Turns the digits of other scripts into 0–9, as people type numbers on their own keyboards. */
export function latinDigits(text) {
  return text.replace(/[^\0-\u065f]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero ? String(code - zero) : character;
  });
}

/** A typed or pasted number, without the direction marks that come with one copied from right-to-left text. */
export const typedDigits = (text) =>
  latinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace('٫', '.')
    .replace('−', '-')
    .trim();

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and apostrophes. Indic vowel signs are
// marks too, but they spell the word, so they stay.
const IGNORED = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u0640'’‘ʼ`]/g;
const LOOKALIKES = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ', ي: 'ی', ك: 'ک' };

/** The form in which two names are the same name: no case, accents or apostrophes, and single spaces. */
export function plainSpelling(text) {
  return latinDigits(text.replace(/´/g, '').normalize('NFKD').toLowerCase())
    .replace(IGNORED, '')
    .replace(/[ßøłđæœıςيك]/g, (letter) => LOOKALIKES[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

// Joiners, direction marks and soft hyphens, then Arabic honorific and recitation marks.
const UNTYPED = /[\p{Cf}\u0610-\u061a\u06d6-\u06ed]/gu;
const TYPED_AS = { ة: 'ه', ہ: 'ه', ھ: 'ه', ۃ: 'ه', ە: 'ه', ى: 'ی', ے: 'ی', ƙ: 'k', ɗ: 'd', ɓ: 'b', ƴ: 'y' };
const TYPED_OTHERWISE = new RegExp(`[${Object.keys(TYPED_AS).join('')}]`, 'g');

/**
 * The form in which text is searched and sorted. It also merges letters that people type for one another, so two
 * different names can fold alike. These keys are stored: a change here needs a migration.
 */
export const fold = (text) =>
  plainSpelling(text.replace(UNTYPED, '')).replace(TYPED_OTHERWISE, (letter) => TYPED_AS[letter]);

const LONGEST_TERM = 24;
const UNSPACED_RUN =
  /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;

// Scripts without spaces have no word starts, so every pair of neighbouring characters is a term.
const pairsOf = (letters) => letters.map((letter, index) => letter + (letters[index + 1] ?? ''));

export function distinctWords(text) {
  const words = (text.match(/[\p{L}\p{N}\p{M}]+|[\p{Sc}\p{So}]/gu) ?? []).flatMap((word) =>
    word
      .split(UNSPACED_RUN)
      .flatMap((part, index) => (index % 2 ? pairsOf([...part]) : [...part].slice(0, LONGEST_TERM).join(''))),
  );
  return [...new Set(words)].filter(Boolean);
}

/** The distinct folded words of a text. */
export const wordsOf = (text) => distinctWords(fold(text));

/** The words by which a text is found. Where it has a break of no width, some people type a space and some nothing. */
export function termsOf(text) {
  const spaced = text.replace(/[\u200b\u200c]/g, ' ');
  return wordsOf(spaced === text ? text : `${text} ${spaced}`);
}
