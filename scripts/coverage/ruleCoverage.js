import assert from 'node:assert';
import { readFileSync } from 'node:fs';

import { LOOPBACK_HOST } from '../../dev/launcher/environment.js';
import { resolvePath } from '../support/paths.js';

const rules = readFileSync(resolvePath('firestore.rules'), 'utf8');

async function callEmulator({ ports, projectId }, methodName, options) {
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${url}:${methodName}`, options);
  assert(response.ok, `${methodName} returned ${response.status}`);
  return response.json();
}

/** Loading the rules restarts their coverage report, so it happens once per run. */
export function loadRules(emulator) {
  const body = JSON.stringify({ rules: { files: [{ content: rules }] } });
  return callEmulator(emulator, 'securityRules', { method: 'PUT', body });
}

/** Names each `allow` statement that never allowed a request, or never denied one. */
export async function listRuleCoverageGaps(emulator) {
  const { report } = await callEmulator(emulator, 'ruleCoverage');
  return [...rules.matchAll(/allow [\w, ]+: if ([^;]+);/g)].flatMap((match) => {
    const [statement, condition] = match;
    const { values = [] } =
      report.find(
        ({ sourcePosition: { currentOffset } }) =>
          currentOffset >= match.index && currentOffset < match.index + statement.length,
      ) ?? {};
    const results = values.map(({ value }) => (value.boolValue ? 'allowed' : 'denied'));
    const lineNumber = rules.slice(0, match.index).split('\n').length;
    return (condition === 'false' ? [] : ['allowed', 'denied'])
      .filter((result) => !results.includes(result))
      .map((result) => `firestore.rules:${lineNumber}: no backend test is ${result} by this rule`);
  });
}
