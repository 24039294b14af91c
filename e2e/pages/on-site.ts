export const SCRAWL = [
  [20, 100],
  [45, 30],
  [70, 105],
  [35, 75],
  [110, 70],
  [130, 95],
  [160, 55],
  [185, 95],
  [260, 60],
];

export const onSitePage = (user) => ({
  /** From the list of rooms and back. An opening is [kind, width, height]. */
  async addRoom({ name, sizes: [length, width, height], openings = [] }) {
    await user.tap('New room');
    await user.type('Room name', name);
    await user.type('Length', length);
    await user.type('Width', width);
    await user.type('Height', height);
    for (const [kind, across, up] of openings) {
      await user.tap(`Add ${kind}`);
      await user.type('Width', across);
      await user.type('Height', up);
    }
    await user.tap('Done');
    await user.seeNo('Room name');
  },

  /** From the editor to a line's rooms. */
  async openRoomsFor(line) {
    await user.tap(new RegExp(`^${line}`));
    await user.tap('Measure');
    await user.tap('From a room');
  },

  /** From the rooms back to the editor. */
  async takeFromRoom(part) {
    await user.tap(new RegExp(`^${part} \\d`));
    await user.tap('Use this quantity');
    await user.tap('Done');
  },

  /** From "Agree a total" back to the editor. */
  async agree(total) {
    await user.type(/^Agreed total/, total);
    await user.tap('Agree this total');
  },

  /** From the editor to client view, for a business that has not been set up. */
  async handOverUnset() {
    await user.tap('Client view');
    await user.tap('Go on anyway');
  },

  /** From client view and back. */
  async sign(name) {
    await user.tap('Accept and sign');
    await user.type('Your name', name);
    await user.draw('Sign here', SCRAWL);
    await user.tap('Accept');
    await user.see(`Signed by ${name}`);
  },
});
