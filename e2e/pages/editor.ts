export const editorPage = (user) => ({
  /** From the picker to the editor. */
  async pick(...descriptions) {
    for (const description of descriptions) await user.tap(description);
    await user.tap(descriptions.length === 1 ? 'Add 1 line' : `Add ${descriptions.length} lines`);
  },

  /** From a blank line to the editor. `unit` is the start of its name in the list. */
  async writeLine({ description, unit, quantity, price }) {
    await user.type('Description', description);
    if (unit) {
      await user.tap(/^Unit: /);
      await user.tap(new RegExp(`^${unit}`));
      await user.seeNo('Another unit…');
    }
    await user.type('Quantity', quantity);
    if (price) await user.type('Unit price', price);
    await user.tap('Done');
  },

  setQuantity: (line, quantity) => user.type(`Quantity of ${line}`, quantity),
  seeQuantity: (line, quantity) => user.seeValue(`Quantity of ${line}`, quantity),
  seeFigure: (name, figure) => user.seeLabelled(`${name} ${figure}`),

  async chooseFromMenu(action) {
    await user.tap('More actions');
    await user.tap(action);
  },

  /** Returns the workbook's name and bytes. */
  async shareAsExcel() {
    await user.tap('Share');
    return user.tapAndReceive('Excel');
  },
});
