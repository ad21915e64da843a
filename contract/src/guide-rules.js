import { fold } from './text.js';

/** The outline that every guide follows. */
export const TOPICS = [
  'eligibility',
  'registering',
  'identification',
  'checklist',
  'ballot',
  'count',
  'postal',
  'proxy',
  'early',
  'access',
  'standing',
  'complaints',
  'contacts',
  'glossary',
];

/** Short enough that a part's script-free page stays under 20 KB in any script. */
export const LONGEST_PART = 5000;

const MARKERS = { heading: /^#+\s+/, bullet: /^[-*•]\s+/, step: /^(\p{Nd}{1,2})[.)۔]\s+/u };
const LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)،؛؟۔।])/;

/** A part's lines as `{ kind, text, number }`. One that starts with "#", "-" or "1." is a heading, bullet or step. */
export function blocksOf(body) {
  const lines = body.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).map((line) => {
    const kind = Object.keys(MARKERS).find((name) => MARKERS[name].test(line));
    if (!kind) return { kind: 'paragraph', text: line };
    const [marker, number] = MARKERS[kind].exec(line);
    return { kind, text: line.slice(marker.length), number };
  });
}

/** A text in pieces, each plain or a web address. */
export const piecesOf = (text) =>
  text
    .split(LINK)
    .map((piece, index) => ({ text: piece, isLink: index % 2 === 1 }))
    .filter((piece) => piece.text);

/** The glossary's lines, written as "Term: meaning", in alphabetical order. A line without a colon has no meaning. */
export function termsOf(body) {
  return blocksOf(body)
    .map(({ text }) => {
      const [, term, meaning] = /^(.+?)(?:: |：)\s*(.+)$/.exec(text) ?? [text, text, null];
      return { term, meaning };
    })
    .sort((a, b) => (fold(a.term) < fold(b.term) ? -1 : 1));
}

// A Latin word must start a word, or "id" would find "valid". Other scripts join prefixes, or leave out spaces.
const mentions = (text, word) =>
  /^\w+$/.test(word) ? new RegExp(`\\b${word}`).test(text) : text.includes(word);

/** The parts that hold every word of `q` in their title or text, each with the line that matches best. */
export function searchGuide(parts, q, titleOf) {
  const words = fold(q).split(' ');
  const score = (text) => words.filter((word) => mentions(fold(text), word)).length;
  return parts
    .filter(({ topic, body }) => score(`${titleOf(topic)} ${body}`) === words.length)
    .map((part) => ({
      ...part,
      excerpt: blocksOf(part.body).sort((a, b) => score(b.text) - score(a.text))[0].text,
    }));
}
