/** Keys arrive every 15 ms whether or not the page, slowed six times, has dealt with the last. */
export async function typeQuickly(page, text) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  const presses = [];
  for (const character of text) {
    const named = { '\n': ['Enter', 13, '\r'], '\t': ['Tab', 9] }[character];
    const [key, windowsVirtualKeyCode, typed] = named ?? [character, undefined, character];
    const press = { key, windowsVirtualKeyCode };
    presses.push(
      devTools.send('Input.dispatchKeyEvent', { ...press, type: 'keyDown', text: typed }),
      devTools.send('Input.dispatchKeyEvent', { ...press, type: 'keyUp' }),
    );
    await new Promise((resolve) => setTimeout(resolve, 15));
  }
  await Promise.all(presses);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}
