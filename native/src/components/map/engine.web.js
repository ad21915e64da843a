// react-native-maps throws as soon as a browser loads it.
export { SvgMap as Engine } from './svg-map';
