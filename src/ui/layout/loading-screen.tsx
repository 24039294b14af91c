import { Screen } from './screen';

/** The frame alone. A read takes a few milliseconds, in which a spinner would only flicker. */
export function LoadingScreen() {
  return <Screen title="" />;
}
