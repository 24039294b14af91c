import { fold } from '../directory/search-text';

/** Under which "Tiles" and "tiles" are one category. */
export function categoryKey(name: string): string {
  return fold(name).replace(/\s+/g, ' ');
}

/** Gives a function that spells each category as it was first met, starting with `known`. */
export function categorySpeller(known: readonly string[] = []): (name: string) => string {
  const byKey = new Map<string, string>();
  const byName = new Map<string, string>();
  function spell(name: string): string {
    let spelling = byName.get(name);
    if (spelling === undefined) {
      const key = categoryKey(name);
      spelling = byKey.get(key) ?? name;
      byKey.set(key, spelling);
      byName.set(name, spelling);
    }
    return spelling;
  }
  known.forEach(spell);
  return spell;
}

/** One spelling of each, in alphabetical order. */
export function distinctCategories(names: readonly string[]): string[] {
  return [...new Set(names.map(categorySpeller()))]
    .map((name) => ({ name, key: categoryKey(name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ name }) => name);
}

/** The ways in which `names` spell this category. */
export function spellingsOf(category: string, names: readonly string[]): string[] {
  const key = categoryKey(category);
  return names.filter((name) => categoryKey(name) === key);
}
