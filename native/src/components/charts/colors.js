import { useScheme } from '@/lib/theme';

// Neighbours differ in lightness as well as hue, and each stands out 3:1 from a card.
const SERIES = {
  light: ['#0b6b3a', '#c47f00', '#1f5fa8', '#d2557f', '#4a3a8c', '#1b9aa8', '#8c4a12', '#7c8b82'],
  dark: ['#6edba0', '#f5b301', '#5b9ff0', '#f7a8c4', '#9580e6', '#9be3ec', '#d9824a', '#9eb0a5'],
};

/** Gives the colour of the series at an index. */
export function useSeriesColors() {
  const colors = SERIES[useScheme()];
  return (index) => colors[index % colors.length];
}

export function useColored(entries) {
  const colorAt = useSeriesColors();
  return entries.map((entry, index) => ({ ...entry, color: entry.color ?? colorAt(index) }));
}
