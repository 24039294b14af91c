/** The entries of the editor's menu that are one level down. */
const GROUPS = [
  [
    /^Prices and margin/,
    /^(Agree a total|(Show|Hide) cost and margin|Price to a margin|Update prices)$/,
  ],
  [/^Other actions/, /^(Client's bill|History|Copy to another project|Save as template)$/],
];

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

  /** Unfolds the header's discount and tax, types into them by their labels, and folds them again. */
  async setRates(fields) {
    await user.tap(/^Discount and tax/);
    for (const [label, text] of Object.entries(fields)) await user.type(label, text);
    await user.tap(/^Discount and tax/);
  },

  /** Opens the total's breakdown, finds these figures by their labels, and closes it again. */
  async seeBreakdown(figures) {
    await user.tap(/^Total /);
    for (const row of Object.entries(figures)) await user.seeLabelled(row.join(' '));
    await user.tap(/^Total /);
  },

  async chooseFromMenu(action) {
    await user.tap('More actions');
    const [group] = GROUPS.find(([, entries]) => entries.test(action)) ?? [];
    if (group) await user.tap(group);
    await user.tap(action);
  },

  /** Returns the workbook's name and bytes. */
  async shareAsExcel() {
    await user.tap('Share');
    return user.tapAndReceive('Excel');
  },
});
