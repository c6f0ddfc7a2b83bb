export { loadOutlines } from './loadOutlines.js';
export { getRingPoints } from './ringFormat.js';
