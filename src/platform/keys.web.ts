import type { KeyboardEvent as KeyPress } from 'react';

import type { Direction } from './keys';

export function hasKeyboard(): boolean {
  return matchMedia('(pointer: fine)').matches;
}

export function directionOf(keyPress: KeyPress<HTMLInputElement>): Direction | null {
  const { key, shiftKey, altKey, ctrlKey, metaKey, currentTarget: input } = keyPress;
  if (shiftKey || altKey || ctrlKey || metaKey || keyPress.nativeEvent.isComposing) return null;
  if (key === 'ArrowUp') return 'up';
  if (key === 'ArrowDown') return 'down';
  // Within a text, these two move the caret.
  if (key === 'ArrowLeft' && input.selectionStart === 0) return 'left';
  return key === 'ArrowRight' && input.selectionEnd === input.value.length ? 'right' : null;
}

export function isShiftEnter({ key, shiftKey }: KeyPress): boolean {
  return key === 'Enter' && shiftKey;
}

export function rememberFocus(): () => void {
  const field = document.activeElement as HTMLElement | null;
  return () => field?.focus();
}

const heldKeys: KeyboardEvent[] = [];
let moves = 0;

export async function holdKeysDuring(move: () => Promise<boolean>): Promise<void> {
  let hasArrived = false;
  moves++;
  window.addEventListener('keydown', hold, true);
  try {
    hasArrived = await move();
  } finally {
    if (!hasArrived) heldKeys.length = 0;
    // In a later turn, so that a held Enter does not find its own action still at work.
    setTimeout(() => void release());
  }
}

function hold(event: KeyboardEvent) {
  // AltGr, which types characters, counts as Ctrl with Alt on Windows.
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  const isTyping = /^(.|Enter|Tab|Backspace|Arrow\w+)$/u.test(event.key);
  if (!event.isTrusted || isShortcut || !isTyping) return;
  event.preventDefault();
  event.stopPropagation();
  heldKeys.push(event);
}

async function release() {
  moves--;
  // A key may set off another move, which then holds the rest.
  while (moves === 0) {
    const key = heldKeys.shift();
    if (!key) return window.removeEventListener('keydown', hold, true);
    press(key);
    // React draws what a key has changed before the next one is pressed.
    await Promise.resolve();
  }
}

/** A browser tells a page's handlers of a key that a script presses, but does nothing itself. */
function press({ key, shiftKey }: KeyboardEvent) {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement)) return;
  const event = new KeyboardEvent('keydown', { key, shiftKey, bubbles: true, cancelable: true });
  if (!field.dispatchEvent(event)) return;
  if (key === 'Tab') {
    const stops = [...document.querySelectorAll<HTMLElement>('input, [tabindex="0"]')];
    stops[stops.indexOf(field) + (shiftKey ? -1 : 1)]?.focus();
  } else if (key === 'Backspace') document.execCommand('delete');
  else if (/^.$/u.test(key)) document.execCommand('insertText', false, key);
}

export function watchPastedCells(area: HTMLElement | null, onPaste: (text: string) => void) {
  function take(event: ClipboardEvent) {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    const field = (event.target as Element).closest('input, textarea');
    // A spreadsheet ends even a single cell with a line break.
    if (!/[\t\n]/.test(text.trim()) || (field && !area?.contains(field))) return;
    if (document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    onPaste(text);
  }
  document.addEventListener('paste', take);
  return () => document.removeEventListener('paste', take);
}

export function watchUndoKeys(
  isInFront: () => boolean,
  { undo, redo }: { undo: () => void; redo: () => void },
) {
  function take(event: KeyboardEvent) {
    if (!(event.ctrlKey || event.metaKey) || event.altKey || !/^[zy]$/i.test(event.key)) return;
    const field = (event.target as Element).closest<HTMLInputElement>('input, textarea');
    // A figure is part of the document from its first key, and a search is not.
    const hasOwnText = !!field?.value && field.inputMode !== 'decimal';
    if (hasOwnText || !isInFront() || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    if (event.shiftKey || /y/i.test(event.key)) redo();
    else undo();
  }
  // react-native-web keeps an input's keys from bubbling.
  document.addEventListener('keydown', take, true);
  return () => document.removeEventListener('keydown', take, true);
}
