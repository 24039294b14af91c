// What keyboards and screen readers need, where a phone and a browser differ.
import type { RefObject } from 'react';
import { AccessibilityInfo, type Role, type TextInputProps, type ViewInstance } from 'react-native';

/** Whether Enter in a one-line field does what the form's main button does. */
export const ENTER_SUBMITS: boolean = false;

/** VoiceOver does not read an alert's role as a reason to speak. */
export function announce(message: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Props that have a field's error or hint read out with it. */
export function describedBy(_id: string, text: string | undefined): object {
  return { accessibilityHint: text };
}

/** A phone presses a focused control by itself, whatever its role. */
export function pressKeys(_role: Role, _press: () => void): object | undefined {
  return undefined;
}

/** Props that select an input's text as it takes the focus, so that typing replaces it. */
export const SELECTS_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

/** The native stack moves a screen reader to each new screen. */
export function useScreenFocus(_screen: RefObject<ViewInstance | null>, _title: string) {}

export function declareLanguage(_language: string) {}
