import { onDemand } from '../on-demand';

// A chart's table holds the same figures, so a picture that cannot be downloaded is left out.
const chart = (name) =>
  onDemand(async () => (await import('react-native-gifted-charts'))[name], { optional: true });

export const Bars = chart('BarChart');
export const Lines = chart('LineChart');
export const Slices = chart('PieChart');
