import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function resolvePath(...segments) {
  return path.join(ROOT_DIRECTORY, ...segments);
}
