const NOTE_KEY = 'estimates-exit-note';

/** A page that closes cannot wait for the database, but local storage is written at once. */
export function leaveNoteOnExit(compose: () => string | null): () => void {
  const listening = new AbortController();
  function leave() {
    const note = compose();
    if (note !== null) localStorage.setItem(NOTE_KEY, note);
    else removeExitNote();
  }
  // A phone's browser may end a hidden page without another word.
  document.addEventListener('visibilitychange', leave, { signal: listening.signal });
  window.addEventListener('pagehide', leave, { signal: listening.signal });
  return () => listening.abort();
}

export const readExitNote = () => localStorage.getItem(NOTE_KEY);
export const removeExitNote = () => localStorage.removeItem(NOTE_KEY);
