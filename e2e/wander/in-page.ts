/**
 * Runs in the page, so that a whole step costs one call from the test. It knows the app only as a
 * screen reader does, by roles and names, and reads the database from the browser's own storage.
 */
export function installWanderer(seed) {
  const CONTROLS = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'option'];
  const USABLE = `button, input, textarea, [role=img][aria-label], ${CONTROLS.map((role) => `[role=${role}]`)}`;
  const nextTask = () => scheduler.postTask(() => {}, { priority: 'background' });
  const shown = (root, selector) =>
    [...root.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const textOf = (element) => element.innerText.replace(/\s+/g, ' ').trim();
  const isDisabled = (element) => element.closest(':disabled, [aria-disabled=true]');
  const nameOf = (element) => element.getAttribute('aria-label') ?? textOf(element);

  // Nothing leaves the page: no map, dialler or print dialog opens.
  window.open = window.print = () => null;
  navigation.addEventListener('navigate', (event) => {
    if (/^(tel|mailto):/.test(event.destination.url)) event.preventDefault();
  });
  // The file picker is always cancelled.
  const cancelPicker = (event) => {
    if (event.target.type !== 'file') return;
    event.preventDefault();
    event.target.dispatchEvent(new Event('cancel'));
  };
  addEventListener('click', cancelPicker, { capture: true });
  // Ids repeat with the seed, since they settle the order of records that are otherwise alike.
  crypto.randomUUID = () => {
    const count = String((sessionStorage.ids = Number(sessionStorage.ids ?? 0) + 1));
    return `${String(seed).slice(-8).padStart(8, '0')}-0000-4000-8000-${count.padStart(12, '0')}`;
  };

  // The address follows the screen a moment later, when the browser has moved in its history.
  let moving;
  history.go = (steps) => {
    History.prototype.go.call(history, steps);
    if (!navigation.entries()[navigation.currentEntry.index + steps]) return;
    moving = new Promise((resolve) => addEventListener('popstate', resolve, { once: true }));
  };

  // Nobody is watching, and a transparent page is laid out but not painted.
  addEventListener('DOMContentLoaded', () => (document.documentElement.style.opacity = '0'));

  let elements = [];

  function describe(element) {
    const isField = element.matches('input, textarea');
    return {
      name: nameOf(element),
      role: isField ? 'field' : (element.getAttribute('role') ?? 'button'),
      place: element.closest('[role=alert], [role=banner]')?.getAttribute('role') ?? 'body',
      ...(isField && {
        value: element.value,
        keys: element.type === 'date' ? 'date' : element.inputMode || element.type,
        isInvalid: element.getAttribute('aria-invalid') === 'true',
        hasFocus: element === document.activeElement,
      }),
    };
  }

  /** A list draws only the rows that are near the view. */
  const longList = () =>
    [...(frontMain()?.querySelectorAll('div') ?? [])].find(
      (box) =>
        box.scrollHeight > box.clientHeight * 1.5 && getComputedStyle(box).overflowY === 'auto',
    );
  const frontMain = () => shown(document, '[role=main], main').at(-1);

  function look() {
    const dialog = shown(document, '[aria-modal]').at(-1);
    // A dialog's Delete is disabled at first, against a double tap. A tap waits for it.
    elements = shown(dialog ?? document, USABLE).filter(
      (element) => !element.readOnly && (dialog || !isDisabled(element)),
    );
    const main = frontMain();
    return {
      address: location.search.slice(1),
      title: shown(document, 'h1').map(textOf)[0],
      dialog: dialog ? dialog.innerText.split('\n').filter(Boolean) : null,
      controls: elements.map(describe),
      figures: shown(document, '[role=group][aria-label], [aria-expanded][aria-label]').map(nameOf),
      toasts: shown(document, '[role=alert]')
        .filter((alert) => !main?.contains(alert) && !dialog?.contains(alert))
        .map(textOf),
      text: main ? textOf(main) : '',
      canScroll: !dialog && longList() !== undefined,
      canGoBack: navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument,
    };
  }

  /** expo-sqlite keeps each database in a file of this folder, behind a header that names it. */
  const POOL = { folder: 'expo-sqlite', name: '/estimates.db\0', headerBytes: 4096 };
  const CHUNK_BYTES = 4096;
  let databaseFile;
  let known = new Uint8Array();

  async function findDatabase() {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder);
    for await (const handle of pool.values()) {
      const header = await (await handle.getFile()).slice(0, POOL.headerBytes).text();
      if (header.startsWith(POOL.name)) return handle;
    }
    throw new Error('The browser holds no database.');
  }

  /** The parts of the file that have changed since the last call, as [offset, base64]. */
  async function readChanges() {
    databaseFile ??= await findDatabase();
    const file = (await databaseFile.getFile()).slice(POOL.headerBytes);
    // SQLite counts its commits in the first 100 bytes.
    const start = new Uint8Array(await file.slice(0, 100).arrayBuffer());
    if (indexedDB.cmp(start, known.subarray(0, 100)) === 0) return { chunks: [] };
    const bytes = new Uint8Array(await file.arrayBuffer());
    const chunks = [];
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      const [now, before] = [bytes, known].map((image) => image.subarray(at, at + CHUNK_BYTES));
      if (indexedDB.cmp(now, before) !== 0) chunks.push([at, btoa(String.fromCharCode(...now))]);
    }
    known = bytes;
    return { size: bytes.length, chunks };
  }

  const actions = {
    look() {},

    async tap({ index }) {
      for (let frames = 0; frames < 60 && isDisabled(elements[index]); frames++) {
        await new Promise(requestAnimationFrame);
      }
      elements[index].focus();
      elements[index].click();
    },

    /** Each key goes where the browser's own caret is. Returns what the field then holds. */
    async type({ index, text, then }) {
      const field = elements[index];
      field.focus();
      await settled();
      if (field.type === 'date') {
        Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(field, text);
        field.dispatchEvent(new Event('input', { bubbles: true }));
      } else {
        field.select();
        if (text === '') document.execCommand('delete');
        for (const key of text) {
          document.execCommand('insertText', false, key);
          await nextTask();
        }
      }
      await settled();
      const held = field.value;
      if (then === 'Enter') {
        field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
      }
      if (then === 'leave') field.blur();
      return held;
    },

    /** On by a screen and a half, and from the end back to the top. */
    scroll() {
      const list = longList();
      const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight * 1.5;
    },

    back: () => history.go(-1),
  };

  /** Lists draw their rows over several frames, and a picture is still once a frame changes nothing. */
  async function untilStill() {
    await settled();
    let hasChanged;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { childList: true, subtree: true, characterData: true });
    do {
      hasChanged = false;
      const move = moving;
      await Promise.all([move, new Promise(requestAnimationFrame)]);
      await settled();
      hasChanged ||= move !== moving;
    } while (hasChanged);
    observer.disconnect();
  }

  // As text, which Playwright hands over many times sooner than an object.
  window.takeStep = async (action) => {
    const held = await actions[action.kind](action);
    await untilStill();
    return JSON.stringify({ held, screen: look(), changes: await readChanges() });
  };
}
