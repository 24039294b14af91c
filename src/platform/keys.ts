// What a desk's keyboard can do. React Native tells an app of neither arrow keys nor pastes.
import { TextInput } from 'react-native';

export type Direction = 'up' | 'down' | 'left' | 'right';

/** Whether a field can take the focus without a keyboard rising over the screen. */
export function hasKeyboard(): boolean {
  return false;
}

/** Where a key that was pressed in a field leads, if it leads out of it. */
export function directionOf(_keyPress: object): Direction | null {
  return null;
}

export function isShiftEnter(_keyPress: object): boolean {
  return false;
}

/** Gives a way back to the field that has the focus now. */
export function rememberFocus(): () => void {
  const input = TextInput.State.currentlyFocusedInput();
  return () => input?.focus();
}

/**
 * Keeps the keys that are pressed while the focus is on its way to another field, and types them there.
 * If the move gives false they are dropped, since they were not meant for wherever the focus is then.
 */
export async function holdKeysDuring(move: () => Promise<boolean>): Promise<void> {
  await move();
}

/** Calls back with a paste of several cells, unless it is for a field outside `area`. */
export function watchPastedCells(_area: unknown, _onPaste: (text: string) => void): () => void {
  return () => undefined;
}

/** Calls back for Ctrl+Z and Ctrl+Y while `isInFront`, unless a field has text of its own to undo. */
export function watchUndoKeys(
  _isInFront: () => boolean,
  _actions: { undo: () => void; redo: () => void },
): () => void {
  return () => undefined;
}
