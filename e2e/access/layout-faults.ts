/** Runs in the page. Says what is too small, cut, broken, overlapping or off the screen. */
export function findLayoutFaults(ownStrings) {
  const faults = new Set();
  const root = document.querySelector('[aria-modal]') ?? document.body;
  // Every word asks about the same few boxes.
  function remembered(find) {
    const known = new Map();
    return (element) => known.get(element) ?? known.set(element, find(element)).get(element);
  }
  const boxOf = remembered((box) => {
    const { overflowX, overflowY } = getComputedStyle(box);
    const confines = overflowX !== 'visible' || box.matches('button');
    return { overflowX, overflowY, confines, edge: box.getBoundingClientRect() };
  });
  const isShown = remembered((element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  const all = (selector) => [...root.querySelectorAll(selector)].filter(isShown);
  const nameOf = (element) => (element.ariaLabel || element.textContent).slice(0, 50);
  const report = (fault, element) => faults.add(`${fault}: ${nameOf(element)}`);
  const overlap = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]);
  const ancestorsOf = remembered((element) =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [],
  );
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const scrollerOf = (element) => ancestorsOf(element).find((box) => scrolls(boxOf(box).overflowY));

  function textsIn(element) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) texts.push(walker.currentNode);
    return texts.filter(
      (text) =>
        text.data.trim() && isShown(text.parentElement) && !text.parentElement.matches('textarea'),
    );
  }

  function linesOf(text, start, end) {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** What lies beyond a scroller's edge can be reached, and what lies beyond another box's cannot. */
  function isCut(rect, element) {
    let [checksX, checksY] = [true, true];
    for (const box of ancestorsOf(element)) {
      const { overflowX, overflowY, confines, edge } = boxOf(box);
      checksX &&= !scrolls(overflowX);
      checksY &&= !scrolls(overflowY);
      if (confines && checksX && overlap(rect, edge, 'left', 'right') < rect.width - 2) return true;
      if (confines && checksY && overlap(rect, edge, 'top', 'bottom') < rect.height - 3)
        return true;
    }
    return false;
  }

  for (const control of all('button, input, textarea, [role][tabindex="0"]:not([role=none])')) {
    const rect = control.getBoundingClientRect();
    if (Math.min(rect.width, rect.height) < 47.5) report('Target under 48', control);
    if (isCut(rect, control.parentElement)) report('Control cut off', control);
    const unnamed = textsIn(control).find(
      ({ data }) => control.ariaLabel?.toLowerCase().includes(data.toLowerCase()) === false,
    );
    if (unnamed) report(`Name lacks “${unnamed.data}”`, control);
    const isFigure = control.matches('input') && /^[\d.,]+$/.test(control.value);
    if (isFigure && control.scrollWidth > control.clientWidth + 2) report('Figure cut', control);
  }

  const drawn = [];
  for (const text of textsIn(root)) {
    const element = text.parentElement;
    const { textOverflow } = getComputedStyle(element);
    const isShortened =
      textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 3);
    // The user's own words may be of any length, so only they may end in an ellipsis.
    if (isShortened && ownStrings.includes(element.textContent)) report('Shortened', element);
    if (isShortened) continue;

    // Word by word, since a space at the end of a line hangs over its edge.
    const lines = [...text.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      linesOf(text, index, index + word.length),
    );
    if (lines.some((line) => isCut(line, element))) report('Text cut off', element);
    drawn.push(...lines.map((line) => ({ line, element, scroller: scrollerOf(element) })));
    for (const { 0: word, index } of text.data.matchAll(/\d[\d.,]*\d|\p{L}+/gu)) {
      const parts = linesOf(text, index, index + word.length);
      const width = parts.reduce((sum, part) => sum + part.width, 0);
      // Some German words fill a phone or a table's column by themselves.
      const isHuge = word.length > 20 || width > innerWidth * 0.6;
      if (parts.length > 1 && !isHuge) report('Word broken', element);
    }
  }

  // A toast lies over the screen for a moment, by design.
  const staying = drawn.filter(({ element }) => !element.closest('[data-testid^=toast]'));
  staying.forEach((a, index) => {
    for (const b of staying.slice(index + 1)) {
      if (a.element === b.element || a.scroller !== b.scroller) continue;
      const across = overlap(a.line, b.line, 'left', 'right');
      if (across > 1 && overlap(a.line, b.line, 'top', 'bottom') > 3) {
        report(`Overlaps “${nameOf(b.element)}”`, a.element);
      }
    }
  });

  const heights = all('div')
    .filter((box) => scrolls(getComputedStyle(box).overflowY))
    .map((box) => box.clientHeight);
  const room = Math.max(...heights);
  if (root === document.body && heights.length > 0 && room < innerHeight / 4) {
    faults.add(`Only ${room} px to work in`);
  }
  return [...faults];
}
