import axe from 'axe-core';

import { findLayoutFaults } from './layout-faults';

const PHONE = { width: 360, height: 640 };

/** The ways in which each stop is looked at. The tour goes on in the last. */
const LOOKS = [
  { name: 'narrow', size: { width: 320, height: 568 }, scrolls: true },
  { name: 'large-text', size: PHONE, textSize: '200%', scrolls: true },
  { name: 'tablet', size: { width: 768, height: 1024 } },
  { name: 'desktop', size: { width: 1280, height: 800 }, axe: {} },
  // Nothing but the colours sets this apart from the next.
  { name: 'dark', size: PHONE, colorScheme: 'dark', axe: { runOnly: ['cat.color'] } },
  { name: 'light', size: PHONE, axe: {} },
];

export const loadAxe = (page) => page.addInitScript(axe.source);

/** Every fault of the screen in front, in every look. `picture` is a path without its ending. */
export async function findFaults(page, { ownStrings, runsAxe, picture }) {
  const faults = [];
  for (const look of LOOKS.filter(({ colorScheme }) => runsAxe || !colorScheme)) {
    await takeOn(page, look);
    const found = await page.evaluate(findLayoutFaults, ownStrings);
    if (runsAxe && look.axe) found.push(...(await page.evaluate(findViolations, look.axe)));
    if (picture) await page.screenshot({ path: `${picture}.${look.name}.png` });
    if (look.scrolls) found.push(...(await findFaultsFurtherDown(page, ownStrings)));
    faults.push(...found.map((fault) => `${look.name}: ${fault}`));
  }
  return faults;
}

/** A list draws only the rows that are near the view. */
async function findFaultsFurtherDown(page, ownStrings) {
  const faults = [];
  for (const share of [0.5, 1]) {
    if (!(await page.evaluate(scrollLists, share))) return faults;
    await page.evaluate(untilStill);
    faults.push(...(await page.evaluate(findLayoutFaults, ownStrings)));
  }
  await page.evaluate(scrollLists, 0);
  return faults;
}

/** Says whether there was anything long to scroll. */
function scrollLists(share) {
  const long = [...document.querySelectorAll('main div')].filter(
    (box) =>
      box.scrollHeight > box.clientHeight * 1.5 &&
      getComputedStyle(box).overflowY === 'auto' &&
      box.checkVisibility({ visibilityProperty: true }),
  );
  for (const box of long) box.scrollTop = (box.scrollHeight - box.clientHeight) * share;
  return long.length > 0;
}

/** The root's font size is the browser's text size setting. As on a phone, it scales only text. */
async function takeOn(page, { size, textSize = '', colorScheme = 'light' }) {
  await page.evaluate((value) => (document.documentElement.style.fontSize = value), textSize);
  await Promise.all([page.setViewportSize(size), page.emulateMedia({ colorScheme })]);
  await page.evaluate(untilStill);
}

/** Lists measure their rows, and then place them, over several frames. */
async function untilStill() {
  let stillFrames = 0;
  const observer = new MutationObserver(() => (stillFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stillFrames++ < 4) await new Promise(requestAnimationFrame);
  observer.disconnect();
}

async function findViolations(options) {
  const { violations } = await window.axe.run({ ...options, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`),
  );
}
