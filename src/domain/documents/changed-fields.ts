/** The fields of `after` that are not what they were. */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const isChanged = ([key, value]: [string, unknown]) => value !== before[key as keyof Fields];
  return Object.fromEntries(Object.entries(after).filter(isChanged)) as Partial<Fields>;
}
