import { getStateFromPath } from '@react-navigation/native';

export const TABS_ROUTE_NAME = 'Tabs';

/** A web origin, an Expo Go origin, or the app's own scheme. */
const URL_PREFIX_PATTERN = /^(?:(?:https?|exps?):\/\/[^/?]+(?:\/--)?|[a-z][\w+.-]*:\/\/)\/*/i;

function mapNamesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

function listAncestorRoutes(stackRoutes, linkedRoute) {
  const linkedPath = stackRoutes.find(({ name }) => name === linkedRoute.name)?.path;
  return stackRoutes
    .filter(({ path }) => linkedPath?.startsWith(`${path}/`))
    .sort((first, second) => first.path.length - second.path.length)
    .map(({ name, path }) => {
      const segments = path.split('/');
      const params = Object.entries(linkedRoute.params ?? {}).filter(([key]) =>
        segments.includes(`:${key}`),
      );
      return { name, params: Object.fromEntries(params) };
    });
}

export function createSignedInLinking(tabRoutes, stackRoutes) {
  const config = {
    initialRouteName: TABS_ROUTE_NAME,
    screens: {
      [TABS_ROUTE_NAME]: { screens: mapNamesToPaths(tabRoutes) },
      ...mapNamesToPaths(stackRoutes),
    },
  };

  /** Returns the linked screen above its ancestors, or undefined when `url` matches no route. */
  function getStateFromUrl(url) {
    const state = getStateFromPath(url.replace(URL_PREFIX_PATTERN, '/'), config);
    if (!state) return undefined;
    const linkedRoute = state.routes.at(-1);
    const routes = [
      ...state.routes.slice(0, -1),
      ...listAncestorRoutes(stackRoutes, linkedRoute),
      linkedRoute,
    ];
    return { index: routes.length - 1, routes };
  }

  return { config, getStateFromUrl };
}

export function createSignedOutLinking(routes) {
  return { config: { initialRouteName: routes[0].name, screens: mapNamesToPaths(routes) } };
}
