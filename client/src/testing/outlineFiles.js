import { readFileSync } from 'node:fs';
import { parseOutlines } from '@roamfold/domain/outlines';

/** Stands in for services/outlines, whose assets only Metro resolves. */
export async function loadOutlines(resolution) {
  const filePath = require.resolve(`@roamfold/domain/generated/${resolution}Outlines.txt`);
  return parseOutlines(readFileSync(filePath, 'utf8'));
}
