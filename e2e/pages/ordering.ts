export const orderingPage = (user) => ({
  /** On a recipe. `takes` is the unit of the material; the work is in m². */
  async addIngredient(material, { quantity, takes, covers, waste }) {
    await user.tap('Add material');
    await user.tap(material);
    await user.type(`Takes (${takes}), ${material}`, quantity);
    if (covers) await user.type(`Covers (m²), ${material}`, covers);
    if (waste) await user.type(`Waste (%), ${material}`, waste);
  },

  /** In the review: each figure by its label, such as { Needed: '20.24 m²' }. */
  async seeNeed(figures) {
    for (const [label, figure] of Object.entries(figures)) {
      await user.seeLabelled(`${label} ${figure.replace(' ', '\u00a0')}`);
    }
  },
});
