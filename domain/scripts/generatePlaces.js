/** Writes domain/generated: the place index, the country table and the map outlines. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildOutlines } from './buildOutlines.js';
import { buildPlaceData } from './buildPlaceData.js';
import { buildCountryTable } from './sources/countries.js';

const DOMAIN_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(DOMAIN_DIRECTORY, 'generated');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');
const OUTLINE_SCALES = { coarse: '110m', medium: '50m', fine: '10m' };
const INPUT_DIRECTORIES = [
  'data',
  'scripts',
  'src/encoding',
  'src/geo',
  'src/outlines',
  'src/places',
];

/** package.json stands for the data packages, whose versions it pins. */
function hashInputs() {
  const filePaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(DOMAIN_DIRECTORY, directory), { recursive: true })
      .filter((fileName) => /(?<!\.test)\.(js|csv)$/.test(fileName))
      .map((fileName) => path.join(directory, fileName)),
  );
  const hash = createHash('sha256');
  for (const filePath of ['package.json', ...filePaths.sort()]) {
    hash.update(readFileSync(path.join(DOMAIN_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

/**
 * JSON bypasses Babel in Metro and Jest, and the CommonJS wrapper lets Node import it without
 * import attributes. Node reads ASCII several times faster than other UTF-8, hence the escapes.
 */
function writeDataModule(moduleName, data) {
  const json = JSON.stringify(data).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${moduleName}.json`), json);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${moduleName}.cjs`),
    `const data = require('./${moduleName}.json');\n\nmodule.exports = data;\n`,
  );
}

const inputHash = hashInputs();
if (!existsSync(HASH_PATH) || readFileSync(HASH_PATH, 'utf8') !== inputHash) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'countries.js'),
    `export const COUNTRIES = ${JSON.stringify(buildCountryTable())};\n`,
  );
  writeDataModule('placeData', buildPlaceData(path.join(DOMAIN_DIRECTORY, 'data')));
  for (const [resolution, scale] of Object.entries(OUTLINE_SCALES)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${resolution}Outlines.txt`), buildOutlines(scale));
  }
  writeFileSync(HASH_PATH, inputHash);
  console.log('Generated the place index and map outlines in domain/generated.');
}
