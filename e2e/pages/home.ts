export const homePage = (user) => ({
  isShown: () => user.seeLabelled('Settings'),

  openClients: () => user.tap('Clients'),
  openProjects: () => user.tap('Projects'),
  openPricelists: () => user.tap('Pricelists'),

  /** Ends in the picker, or on a blank line when there is no pricelist. */
  async startEstimate({ client, project }) {
    await user.tap('New estimate');
    await user.type('Client name', client);
    await user.type('Project name', project);
    await user.tap('Start estimate');
  },
});
