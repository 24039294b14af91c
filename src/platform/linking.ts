import type { LinkingOptions } from '@react-navigation/native';

/** A phone has no address bar, and other apps cannot open a screen. */
export function createLinking<Routes extends object>(
  _config: LinkingOptions<Routes>['config'],
): LinkingOptions<Routes> | undefined {
  return undefined;
}
