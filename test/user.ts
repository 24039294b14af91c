// What a user does to a screen. Each step waits for its target, so tests need no sleeps.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { isDatabaseIdle } from './device/sqlite';

const CONTROL = /^(button|link|checkbox|radio|switch|tab|menuitem|combobox|option)$/;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Every text on the screen in front, in reading order. */
export const texts = () => screen.queryAllByText(/\S/).map(textOf);

/** Waits for a search to succeed. A failure says what the screen shows instead. */
function eventually(wanted, search) {
  const failure = new Error();
  const attempt = () => {
    const found = search();
    if (!found) throw failure;
    return found;
  };
  const onTimeout = (error) => {
    if (error !== failure) return error;
    return new Error(`Expected ${wanted}. The screen shows: ${texts().join(' | ')}`);
  };
  return waitFor(attempt, { interval: 10, onTimeout });
}

/** Lets the queries and renders that an action started run. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

const isEnabled = (node) =>
  !node ||
  (!(node.props['aria-disabled'] ?? node.props.accessibilityState?.disabled) &&
    isEnabled(node.parent));

/** Taps the control with this accessible name, or else whatever shows this text. */
export async function tap(name) {
  const control = await eventually(`an enabled control named ${name}`, () => {
    // Dialogs and sheets are drawn last, so the last match is the one on top.
    const found =
      screen.queryAllByRole(CONTROL, { name }).at(-1) ??
      screen.queryAllByText(name).at(-1) ??
      screen.queryAllByLabelText(name).at(-1);
    return isEnabled(found) && found;
  });
  if (/Switch$/.test(control.type)) {
    await fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  } else {
    await fireEvent.press(control);
  }
  await settle();
}

/** The text field with this label. */
export const field = (label) =>
  eventually(`a field labelled ${label}`, () =>
    screen.queryAllByLabelText(label).findLast(({ type }) => type === 'TextInput'),
  );

/**
 * Selects a field's text, types over it key by key and leaves the field, unless told to stay. Each
 * key is added to what the field holds at that moment. `paste` enters the whole text at once.
 */
export async function type(label, text, { stay = false, paste = false } = {}) {
  const input = await field(label);
  let typed = '';
  const held = () => input.props.value ?? typed;
  const event = () => ({ nativeEvent: { text: held() }, persist() {} });

  await fireEvent(input, 'focus', event());
  for (const [index, key] of (paste || text === '' ? [text] : [...text]).entries()) {
    if (!isMounted(input)) throw new Error(`The field ${label} went away after "${typed}".`);
    typed = (index === 0 ? key : held() + key).slice(0, input.props.maxLength);
    await fireEvent.changeText(input, typed);
  }
  if (!stay) {
    await fireEvent(input, 'endEditing', event());
    await fireEvent(input, 'blur', event());
  }
  await settle();
}

const isMounted = (node) => node === screen.container || (!!node && isMounted(node.parent));

/** Waits until the text is on the screen in front. */
export const see = (text) => eventually(`to see ${text}`, () => screen.queryAllByText(text).at(-1));

/** Waits until the screen in front has loaded and does not show the text. */
export async function seeNo(text) {
  await settle();
  await eventually(
    `a loaded screen without ${text}`,
    () => isLoaded() && screen.queryAllByText(text).length === 0,
  );
}

/** A screen has no title until its record has been read. */
const isLoaded = () =>
  isDatabaseIdle() && screen.queryAllByRole('heading', { name: /\S/ }).length > 0;

/** Waits for something with this accessible label, such as "Total $594.00". */
export const seeLabelled = (label) =>
  eventually(`something labelled ${label}`, () => screen.queryAllByLabelText(label).at(-1));

/** Waits until the field holds this text. */
export const seeValue = (label, text) =>
  eventually(`${text} in the field ${label}`, () =>
    screen.queryAllByLabelText(label).some(({ props }) => props.value === text),
  );

/** Drags a finger through points that are measured from the corner of the thing with this label. */
export async function draw(label, points) {
  const surface = await seeLabelled(label);
  for (const [index, [x, y]] of points.entries()) {
    const nativeEvent = { pageX: x, pageY: y, locationX: x, locationY: y };
    await fireEvent(surface, index === 0 ? 'responderGrant' : 'responderMove', { nativeEvent });
  }
}
