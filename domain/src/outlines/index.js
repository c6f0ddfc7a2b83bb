export { getRingPoints, loadOutlines } from './loadOutlines.js';
