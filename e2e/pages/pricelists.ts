export const pricelistsPage = (user) => ({
  /** From Home's empty state or from Pricelists, to the preview. */
  preview: (file) => user.tapAndPick(/^Import( a pricelist)?$/, file),

  /** From Home's empty state or from Pricelists, and back. The list takes the file's name. */
  async import(file, kind = 'Services') {
    await this.preview(file);
    await user.see('Import preview');
    await user.tap(kind);
    await user.tap('Confirm');
    await user.seeNo('Import preview');
  },
});
