import { onDemand } from '../on-demand';

// react-native-maps throws as soon as a browser loads it.
export const Engine = onDemand(async () => (await import('./svg-map')).SvgMap);

export const hasStreetMap = () => false;
