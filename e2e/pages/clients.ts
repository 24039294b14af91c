export const clientsPage = (user) => ({
  /** From the client list, and back to it. */
  async create(name) {
    await user.tap('New client');
    await user.type('Name', name);
    await user.tap('Save');
    await user.see(name);
  },

  /** From a client's screen, and back to it. */
  async addProject(name) {
    await user.tap('New project');
    await user.type('Name', name);
    await user.tap('Save');
    await user.see(name);
  },
});
