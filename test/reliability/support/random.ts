const WORDS = ['Tiling', 'Baño 2º', "O'Neil & Sons", '=1+1', '0045', '<b>"x"</b>', '砖 🧱', 'a\nb'];

/** Seeded choices, so that a failure can be run again. */
export function randomFrom(seed, words = WORDS) {
  let state = seed;
  // Mulberry32.
  function fraction() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const int = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const pick = (options) => options[int(0, options.length - 1)];
  return {
    fraction,
    int,
    pick,
    flag: () => fraction() < 0.5,
    text: () => `${pick(words)} ${int(1, 999)}`,
    price: () => int(1, 99_999) * 100,
    quantity: () => int(1, 20_000),
    date: () => `2027-0${int(1, 9)}-${int(10, 28)}`,
    some: (min, max, make) => Array.from({ length: int(min, max) }, (_, index) => make(index)),
  };
}
