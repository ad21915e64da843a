export { getShell } from '../services/home/shell.js';
