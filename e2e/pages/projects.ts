/** Each ends in the picker, or on a blank line when there is no pricelist of its kind. */
export const projectsPage = (user) => ({
  addEstimate: () => user.tap('Add estimate'),
  addMaterialList: () => user.tap('Add material list'),
  addProductList: () => user.tap('Add product list'),
});
