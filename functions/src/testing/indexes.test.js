import { readdirSync, readFileSync } from 'node:fs';
import { collectionsByName } from '@roamfold/domain/mutations';
import { Linter } from 'eslint';
import { hasIndex } from './indexes.js';

const CLIENT_DIRECTORY = 'client/src';

/** These build their queries from the collection registry, which the second test checks. */
const TRIP_LISTENER_FILES = ['tripListener', 'pagedCollection', 'incrementalCollection'].map(
  (name) => `sync/${name}.js`,
);

const getCollectionId = (path) => path.match(/(\w+)['`]?$/)[1];

/** Reads a query specification whose collection, fields and operators are literals. */
function readQuery({ properties }, sourceCode) {
  const getValue = (name) => properties.find(({ key }) => key?.name === name)?.value;
  const readClauses = (name) =>
    getValue(name)?.elements.map(({ elements }) => elements.slice(0, 2).map(({ value }) => value));
  const pathNode = getValue('path');
  const path =
    pathNode.type === 'Identifier'
      ? sourceCode.text.match(`const ${pathNode.name} = (.*);`)[1]
      : sourceCode.getText(pathNode);
  return {
    collectionId: getCollectionId(path),
    where: readClauses('where'),
    orderBy: readClauses('orderBy'),
  };
}

function listFileQueries(fileName) {
  const source = readFileSync(`${CLIENT_DIRECTORY}/${fileName}`, 'utf8');
  if (!/\b(where|orderBy):/.test(source)) return [];
  const queries = [];
  const createVisitor = ({ sourceCode }) => ({
    'ObjectExpression > Property[key.name=/^(where|orderBy)$/]': ({ parent }) =>
      queries.push({ fileName, ...readQuery(parent, sourceCode) }),
  });
  const messages = new Linter().verify(source, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { queries: { rules: { collect: { create: createVisitor } } } },
    rules: { 'queries/collect': 'error' },
  });
  expect(messages.filter(({ fatal }) => fatal)).toEqual([]);
  return queries;
}

test('every query in the client source has an index', () => {
  const queries = readdirSync(CLIENT_DIRECTORY, { recursive: true })
    .filter((name) => /(?<!\.test)\.js$/.test(name) && !TRIP_LISTENER_FILES.includes(name))
    .flatMap(listFileQueries);
  expect(queries.map(({ collectionId }) => collectionId)).toContain('postComments');
  expect(queries.filter((query) => !hasIndex(query))).toEqual([]);
});

test('every listened trip collection has an index', () => {
  const scope = { tripId: 'trip', userId: 'user' };
  const queries = Object.values(collectionsByName)
    .filter(({ isListened }) => isListened)
    .flatMap(({ getPath, getFilters, paging, isIncremental }) => {
      const collectionId = getCollectionId(getPath(scope));
      return [
        { collectionId, where: getFilters?.(scope), orderBy: paging && [[paging.field, 'desc']] },
        ...(isIncremental ? [{ collectionId, where: [['savedAt', '>']] }] : []),
      ];
    });
  expect(queries.map(({ collectionId }) => collectionId)).toContain('days');
  expect(queries.filter((query) => !hasIndex(query))).toEqual([]);
});

test('an incremental collection indexes only savedAt, since index entries count towards a commit', () => {
  const fullyIndexedNames = Object.values(collectionsByName)
    .filter(({ isIncremental }) => isIncremental)
    .map(({ name }) => name)
    .filter((collectionId) => hasIndex({ collectionId, where: [['updatedBy', '==']] }));
  expect(fullyIndexedNames).toEqual([]);
});

test.each([
  { collectionId: 'posts', where: [['title', '==']], orderBy: [['createdAt', 'desc']] },
  { collectionId: 'posts', where: [['authorId', '==']], orderBy: [['createdAt', 'asc']] },
  {
    collectionId: 'posts',
    where: [
      ['authorId', '=='],
      ['likeCount', '>'],
    ],
  },
  { collectionId: 'posts', where: [['caption', '==']] },
  { collectionId: 'syncStates', where: [['isMember', '==']] },
  { collectionId: 'days', isGroup: true, where: [['id', '==']] },
])('hasIndex rejects %j', (query) => {
  expect(hasIndex(query)).toBe(false);
});
