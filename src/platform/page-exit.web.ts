const NOTE_KEY = 'estimates-exit-note';

/** A page that closes cannot wait for the database, but local storage is written at once. */
export function leaveNoteOnExit(compose: () => string | null): () => void {
  const listening = new AbortController();
  function leave() {
    const note = compose();
    if (note !== null) localStorage.setItem(NOTE_KEY, note);
    else localStorage.removeItem(NOTE_KEY);
  }
  // A phone's browser may end a hidden page without another word.
  document.addEventListener('visibilitychange', leave, { signal: listening.signal });
  window.addEventListener('pagehide', leave, { signal: listening.signal });
  return () => listening.abort();
}

/** `handle` says whether the note is dealt with. If not, it stays in case this page gets no exit. */
export async function handleExitNote(handle: (note: string) => Promise<boolean>): Promise<void> {
  const note = localStorage.getItem(NOTE_KEY);
  if (note !== null && (await handle(note))) localStorage.removeItem(NOTE_KEY);
}
