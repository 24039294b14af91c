import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

/**
 * Keeps the route in the address's query, as in `/estimates/?/projects/ID`. The path then always
 * names the app's one page, so links and reload work in any folder of a host with no rewrites.
 */
export function createLinking<Routes extends object>(
  config: LinkingOptions<Routes>['config'],
): LinkingOptions<Routes> | undefined {
  return {
    prefixes: [],
    config,
    getStateFromPath(address, options) {
      const route = /^[^?]*\?(\/.*)/.exec(address)?.[1] ?? '/';
      return getStateFromPath(route, options) ?? getStateFromPath('/', options);
    },
    getPathFromState(state, options) {
      const route = getPathFromState(state, options);
      return route === '/' ? location.pathname : `${location.pathname}?${route}`;
    },
  };
}
