import { editorPage } from './editor';
import { homePage } from './home';

export const orderingPage = (user) => ({
  /** From Home to the empty recipe of 18.4 m² of "Wall tiling", which a pricelist must hold. */
  async startTiledWall() {
    const editor = editorPage(user);
    await homePage(user).startEstimate({ client: 'Ann Lee', project: 'Bathroom' });
    await editor.pick('Wall tiling');
    await editor.setQuantity('Wall tiling', '18.4');
    await editor.chooseFromMenu('Order materials');
    await user.tap('Write recipe');
    await user.see('Recipe');
  },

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
