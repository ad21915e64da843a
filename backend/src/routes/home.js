export { getHome } from '../services/home/home.js';
