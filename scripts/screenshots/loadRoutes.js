import { build } from 'esbuild';

import { resolvePath } from '../support/paths.js';

const ENTRY_SOURCE = `
  import { signedOutRoutes } from './features/accounts/routes';
  import { STACK_ROUTES } from './navigation/routes';
  import { TAB_ROUTES } from './navigation/tabs';
  export const routes = [...signedOutRoutes, ...TAB_ROUTES, ...STACK_ROUTES];
`;

/** Screens do not load in Node, so every module except the route tables is left empty. */
const routeTablesPlugin = {
  name: 'route-tables',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.js$/ }, ({ path }) =>
      /\b(routes|chunkRoutes|tabs)\.js$/.test(path) ? undefined : { contents: '', loader: 'empty' },
    ),
};

/** Resolves to the `{ name, path }` of every route that the app registers. */
export async function loadRoutes() {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY_SOURCE, resolveDir: resolvePath('client/src') },
    bundle: true,
    write: false,
    logLevel: 'error',
    format: 'esm',
    plugins: [routeTablesPlugin],
  });
  return (await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`)).routes;
}
