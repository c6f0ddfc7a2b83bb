import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../data');

/** Returns the rows of a CSV file in domain/data, with `synonyms` split at semicolons. */
export function readDataFile(relativePath) {
  const text = readFileSync(path.join(DATA_DIRECTORY, relativePath), 'utf8');
  const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true, delimiter: ',' });
  if (errors.length > 0) {
    throw new Error(`${relativePath} line ${errors[0].row + 2}: ${errors[0].message}`);
  }
  return data.map((row) => ({ ...row, synonyms: row.synonyms.split(';').filter(Boolean) }));
}

export function readDataDirectory(relativePath) {
  return readdirSync(path.join(DATA_DIRECTORY, relativePath))
    .filter((fileName) => fileName.endsWith('.csv'))
    .sort()
    .flatMap((fileName) => readDataFile(path.join(relativePath, fileName)));
}
