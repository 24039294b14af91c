import { NavigationContext } from '@react-navigation/native';
import { type KeyboardEvent, type RefObject, use, useEffect, useRef } from 'react';
import type { Role } from 'react-native';

export const ENTER_SUBMITS = true;

/** A browser's screen reader speaks whatever has the role of an alert. */
export function announce() {}

export function describedBy(id: string, text: string | undefined) {
  return { 'aria-describedby': text ? id : undefined };
}

/** react-native-web presses only buttons on Space, and no link on Enter. */
export function pressKeys(role: Role, press: () => void) {
  if (role === 'button') return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

/**
 * react-native-web selects in a timer, which can fire between two keys of a quick typist and so
 * lose the first. This selects at once, and again after a pointer has placed its caret.
 */
export const SELECTS_ON_FOCUS = {
  onFocus({ target: input }: { target: HTMLInputElement }) {
    input.select();
    const waiting = new AbortController();
    const timer = setTimeout(() => {
      waiting.abort();
      input.select();
    });
    for (const event of ['keydown', 'beforeinput', 'blur']) {
      input.addEventListener(event, () => clearTimeout(timer), {
        signal: waiting.signal,
        once: true,
      });
    }
  },
};

/**
 * Focus goes to a screen's title as it opens, and back to where it was when the user returns. The
 * browser's tab and history take their names from the same title.
 */
export function useScreenFocus(ref: RefObject<HTMLElement | null>, title: string) {
  const navigation = use(NavigationContext);
  const lastFocused = useRef<HTMLElement | null>(null);

  useEffect(() => {
    const screen = ref.current;
    if (!screen) return;
    const listening = new AbortController();
    const remember = ({ target }: Event) => {
      // Going back to a field would raise a phone's keyboard.
      lastFocused.current = target instanceof HTMLElement && !isField(target) ? target : null;
    };
    screen.addEventListener('focusin', remember, { signal: listening.signal });

    function takeFocus() {
      if (!screen || navigation?.isFocused() === false) return;
      if (title) document.title = title;
      if (screen.contains(document.activeElement) || document.querySelector('[aria-modal]')) return;
      const heading = screen.querySelector('h1');
      if (heading) heading.tabIndex = -1;
      (lastFocused.current?.isConnected ? lastFocused.current : heading)?.focus({
        preventScroll: true,
      });
    }
    takeFocus();
    const stop = navigation?.addListener('focus', takeFocus);
    return () => {
      listening.abort();
      stop?.();
    };
  }, [ref, navigation, title]);
}

const isField = (element: HTMLElement) => element.matches('input, textarea');

/** A screen reader takes its voice from this. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
