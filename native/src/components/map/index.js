export { GeoMap } from './geo-map';
