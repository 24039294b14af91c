const NOTE_KEY = 'estimates-exit-note';

/** A page that closes cannot wait for the database, but local storage is written at once. */
export function leaveNoteOnExit(compose: () => string | null): () => void {
  const listening = new AbortController();
  let hasLeftNote = false;
  function leave() {
    const note = compose();
    if (note !== null) localStorage.setItem(NOTE_KEY, note);
    else if (hasLeftNote) localStorage.removeItem(NOTE_KEY);
    hasLeftNote = note !== null;
  }
  // A phone's browser may end a hidden page without another word.
  document.addEventListener('visibilitychange', leave, { signal: listening.signal });
  window.addEventListener('pagehide', leave, { signal: listening.signal });
  return () => listening.abort();
}

/** The note stays for the next launch if handling it fails. */
export async function handleExitNote(handle: (note: string) => Promise<void>): Promise<void> {
  const note = localStorage.getItem(NOTE_KEY);
  if (note === null) return;
  await handle(note);
  localStorage.removeItem(NOTE_KEY);
}
