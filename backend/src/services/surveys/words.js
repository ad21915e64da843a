import { ara, eng, fra, hin, spa, urd } from 'stopword';
import { distinctWords } from '@election-platform/contract/text';

// The library's English list is short, and its Urdu one misspells the commonest words.
const MORE_ENGLISH = 'so will just its when why not does really again us she';
const MORE_URDU = 'کا کی کے کو میں سے پر نے ہے ہیں تھا یہ وہ بھی ہم بہت کہ لیے یا';
// Some lists hold these, but they are answers.
const MEANINGFUL = ['no', 'sí', 'لا', 'نعم', 'نہیں', 'नहीं', 'घर'];

const FILLERS = [
  [...eng, ...MORE_ENGLISH.split(' ')],
  fra,
  spa,
  [...urd, ...MORE_URDU.split(' ')],
  ara,
  hin,
].map((list) => new Set(list.filter((word) => !MEANINGFUL.includes(word))));

// "Don't" goes whole, and "council's" loses its ending.
const CONTRACTIONS = /\b[a-z]+n['’]t\b|['’](?:s|re|ve|ll|d|m)(?![\p{L}\p{M}])/gu;

/** An answer's distinct words as spelt, without the fillers of the language that it has most of. */
export function tellingWords(answer) {
  const words = distinctWords(answer.normalize('NFKC').toLowerCase().replace(CONTRACTIONS, ''));
  return FILLERS.map((fillers) => words.filter((word) => !fillers.has(word))).reduce((fewest, kept) =>
    kept.length < fewest.length ? kept : fewest,
  );
}
