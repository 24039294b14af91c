import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/**
 * The params of each route, by its name. `app/routes.ts` fills this in, so that one feature can open
 * another's screen, with its params checked, without importing it.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RouteParams {}

export function useNavigator() {
  return useNavigation() as NativeStackNavigationProp<Pick<RouteParams, keyof RouteParams>>;
}
