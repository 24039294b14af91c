import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';

/**
 * The screens on top of each other. The native stack's own web version builds a header and its
 * animations for each, and throws away a covered screen's layout, which going back then has to redo.
 */
function Screens(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  const { background } = useTheme().colors;
  return render(
    state.routes.map(({ key }, index) => (
      // The page's style sheet lays these out, and hides the covered ones.
      <div key={key} className="screen" aria-hidden={index !== state.index} style={{ background }}>
        {descriptors[key]?.render()}
      </div>
    )),
  );
}

export const Stack = createNavigatorFactory(Screens)();
