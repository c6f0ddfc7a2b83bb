import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

/** Returns the rows of a CSV file in domain/data, with `synonyms` split at semicolons. */
export function readDataFile(filePath) {
  const text = readFileSync(filePath, 'utf8');
  const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true, delimiter: ',' });
  if (errors.length > 0) {
    throw new Error(`${filePath} line ${errors[0].row + 2}: ${errors[0].message}`);
  }
  return data.map((row) => ({ ...row, synonyms: row.synonyms ? row.synonyms.split(';') : [] }));
}

export function readDataDirectory(directoryPath) {
  return readdirSync(directoryPath)
    .filter((fileName) => fileName.endsWith('.csv'))
    .sort()
    .flatMap((fileName) => readDataFile(path.join(directoryPath, fileName)));
}
