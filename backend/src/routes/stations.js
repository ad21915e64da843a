export { getMyStation, listDistricts, locateMyStation } from '../services/districts/finding.js';
