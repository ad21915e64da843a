import { metresBetween } from '@election-platform/contract/geo';
import { wordsOf } from '../../platform/search.js';

const STEM_LETTERS = 5;
const SAME_CATEGORY = 0.25;
const SAME_SPOT = { metres: 150, score: 0.45 };
const SAME_STREETS = { metres: 600, score: 0.15 };
const ENOUGH = 0.55;

// No list of stop words serves every language, but in Latin letters nearly all of them are this short.
const isTelling = (word) => !/^[a-z]{1,3}$/.test(word);
const stemsOf = (text) =>
  new Set(
    wordsOf(text)
      .filter(isTelling)
      .map((word) => word.replace(/s$/, '').slice(0, STEM_LETTERS)),
  );

function nearness(metres) {
  if (metres === null) return 0;
  return [SAME_SPOT, SAME_STREETS].find((band) => metres <= band.metres)?.score ?? 0;
}

/**
 * The candidates that resemble a draft, closest first, each with its distance in `metres`. It takes most of the
 * words, or some words and the category, or the category and the spot.
 */
export function resembling(draft, candidates) {
  const wanted = [...stemsOf(draft.title)];
  return candidates
    .map((candidate) => {
      const stems = stemsOf(`${candidate.title} ${candidate.place ?? ''}`);
      const words = wanted.filter((stem) => stems.has(stem)).length / (wanted.length || 1);
      const metres =
        draft.lat == null || candidate.lat === null ? null : Math.round(metresBetween(draft, candidate));
      const score = words + (candidate.category === draft.category ? SAME_CATEGORY : 0) + nearness(metres);
      return { id: candidate.id, metres, score };
    })
    .filter(({ score }) => score >= ENOUGH)
    .sort((a, b) => b.score - a.score);
}
