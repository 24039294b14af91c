/** The size of a heavy seeded run: quick as a rule, and full under `FULL_SIZE=1`. */
export const sized = (quick, full) => (process.env.FULL_SIZE ? full : quick);
