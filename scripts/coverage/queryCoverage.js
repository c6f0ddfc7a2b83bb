import { readdirSync, readFileSync } from 'node:fs';

import { resolvePath } from '../support/paths.js';

const SOURCE_DIRECTORY = 'functions/src';

function listCallSites(fileName) {
  return readFileSync(resolvePath(SOURCE_DIRECTORY, fileName), 'utf8')
    .split('\n')
    .flatMap((line, index) =>
      /\.(where|orderBy)\(/.test(line) ? [`${SOURCE_DIRECTORY}/${fileName}:${index + 1}`] : [],
    );
}

/** Names each query clause that no test ran, and that was therefore not matched to an index. */
export function listQueryCoverageGaps(queryLogPath) {
  const executedSites = new Set(readFileSync(queryLogPath, 'utf8').split('\n'));
  return readdirSync(resolvePath(SOURCE_DIRECTORY), { recursive: true })
    .filter((fileName) => /^(?!testing\/)[\w/]+\.js$/.test(fileName))
    .flatMap(listCallSites)
    .filter((site) => !executedSites.has(site))
    .map((site) => `${site}: no backend test runs this query`);
}
