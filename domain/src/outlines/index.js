export { getRingPoints, parseOutlines } from './ringFormat.js';
