// A phone lets an app finish its saves when it leaves the screen, and never reloads it.

export function leaveNoteOnExit(_compose: () => string | null): () => void {
  return () => undefined;
}

export const readExitNote = (): string | null => null;

export function removeExitNote() {}
